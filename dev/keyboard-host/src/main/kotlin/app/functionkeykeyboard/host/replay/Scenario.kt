package app.functionkeykeyboard.host.replay

import kotlinx.serialization.Serializable
import kotlinx.serialization.json.Json
import kotlinx.serialization.json.JsonElement

@Serializable
class Scenario(
    /** Each step is decoded when its turn comes, so the steps before an invalid one still run. */
    val steps: List<JsonElement>,
    val editor: ScenarioEditor = ScenarioEditor(),
    val settings: Map<String, JsonElement> = emptyMap(),
    val customKeys: List<ScenarioCustomKey> = emptyList(),
    val macros: List<ScenarioMacro> = emptyList(),
    val profiles: List<ScenarioProfile> = emptyList(),
    val isPremium: Boolean = false,
    val isDeviceLocked: Boolean = false,
)

@Serializable
class ScenarioEditor(
    val inputType: Int = 1,
    /** Signed or unsigned, because `IME_FLAG_FORCE_ASCII` is the sign bit. */
    val imeOptions: Long = 0,
    val packageName: String = "",
    val text: String = "",
    val selectionStart: Int = text.length,
    val selectionEnd: Int = text.length,
)

@Serializable
class ScenarioCustomKey(val label: String, val output: String)

@Serializable
class ScenarioMacro(val label: String, val steps: List<ScenarioMacroStep>)

@Serializable
class ScenarioProfile(val preset: String, val packageNames: List<String>, val isTerminal: Boolean = false)

fun decodeScenario(line: String): Scenario = withErrorPath("scenario") { Json.decodeFromString(line) }
