package app.functionkeykeyboard.host.replay

import kotlin.test.assertNotNull
import kotlin.test.assertNull

/** Runs a scenario that must succeed. [steps] is the content of its array, and [fields] are its other members. */
fun replaySteps(steps: String, vararg fields: String) =
    replayScenario(createScenarioLine(steps, fields.toList())).also { assertNull(it.error) }

fun getReplayError(steps: String, vararg fields: String) =
    assertNotNull(replayScenario(createScenarioLine(steps, fields.toList())).error)

private fun createScenarioLine(steps: String, fields: List<String>) =
    (fields + "\"steps\":[$steps]").joinToString(prefix = "{", postfix = "}")
