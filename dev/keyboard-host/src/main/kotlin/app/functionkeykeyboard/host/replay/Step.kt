package app.functionkeykeyboard.host.replay

import app.functionkeykeyboard.core.testing.typeText
import kotlinx.serialization.DeserializationStrategy
import kotlinx.serialization.Serializable
import kotlinx.serialization.json.Json
import kotlinx.serialization.json.JsonElement
import kotlinx.serialization.json.JsonObject

// These bound the work of one step: a drag sends an event every 4 dp, and a held key repeats throughout a wait.
private const val MAX_DRAG_DP: Float = 100_000f
private const val MAX_WAIT_MS: Long = 86_400_000

private val DESERIALIZERS_BY_FIELD: Map<String, DeserializationStrategy<Step>> = mapOf(
    "tap" to TapStep.serializer(),
    "pointerDown" to PointerDownStep.serializer(),
    "pointerUp" to PointerUpStep.serializer(),
    "drag" to DragStep.serializer(),
    "typeText" to TypeTextStep.serializer(),
    "touch" to TouchStep.serializer(),
    "waitMs" to WaitStep.serializer(),
    "setSelection" to SetSelectionStep.serializer(),
    "copy" to CopyStep.serializer(),
    "finishInput" to FinishInputStep.serializer(),
    "startInput" to StartInputStep.serializer(),
)

sealed interface Step {
    fun applyTo(session: ReplaySession)
}

fun decodeStep(element: JsonElement): Step {
    val deserializer = (element as? JsonObject)?.keys?.firstNotNullOfOrNull(DESERIALIZERS_BY_FIELD::get)
    requireNotNull(deserializer) { "step must be an object with one of ${DESERIALIZERS_BY_FIELD.keys}, got $element" }
    return Json.decodeFromJsonElement(deserializer, element)
}

@Serializable
private class TapStep(val tap: String) : Step {
    override fun applyTo(session: ReplaySession) {
        val keyboard = session.keyboard
        // An idle bar shows the tools without a toggle.
        if (tap == "toolsToggle" && keyboard.findNode(tap) == null && keyboard.findNode("editPanel") != null) return
        keyboard.tapKey(tap)
    }
}

@Serializable
private class PointerDownStep(val pointerDown: String) : Step {
    override fun applyTo(session: ReplaySession): Unit = session.pressKey(pointerDown)
}

@Serializable
private class PointerUpStep(val pointerUp: String) : Step {
    override fun applyTo(session: ReplaySession): Unit = session.releaseKey(pointerUp)
}

@Serializable
private class DragStep(val drag: String, val deltaX: Float) : Step {
    override fun applyTo(session: ReplaySession) {
        requireInRange("deltaX", deltaX, -MAX_DRAG_DP..MAX_DRAG_DP)
        session.keyboard.dragKey(drag, deltaX)
    }
}

@Serializable
private class TypeTextStep(val typeText: String) : Step {
    override fun applyTo(session: ReplaySession): Unit = session.keyboard.typeText(typeText)
}

@Serializable
private class TouchStep(val touch: List<Float>) : Step {
    override fun applyTo(session: ReplaySession) {
        require(touch.size == 2) { "touch must be [x, y], got $touch" }
        session.keyboard.tapKeyUnits(touch[0], touch[1])
    }
}

@Serializable
private class WaitStep(val waitMs: Long) : Step {
    override fun applyTo(session: ReplaySession) {
        requireInRange("waitMs", waitMs, 0..MAX_WAIT_MS)
        session.keyboard.advanceTime(waitMs)
    }
}

@Serializable
private class SetSelectionStep(val setSelection: List<Int>) : Step {
    override fun applyTo(session: ReplaySession) {
        require(setSelection.size == 2) { "setSelection must be [start, end], got $setSelection" }
        val editor = session.keyboard.editor
        val (start, end) = createValidSelection(setSelection[0], setSelection[1], editor.text)
        editor.moveSelection(start, end)
    }
}

@Serializable
private class CopyStep(val copy: String, val isSensitive: Boolean = false) : Step {
    override fun applyTo(session: ReplaySession): Unit = session.keyboard.device.clipboard.copyText(copy, isSensitive)
}

@Serializable
private class FinishInputStep(val finishInput: Boolean) : Step {
    override fun applyTo(session: ReplaySession) {
        require(finishInput) { "finishInput must be true, got false" }
        session.finishInput()
    }
}

@Serializable
private class StartInputStep(val startInput: ScenarioEditor) : Step {
    override fun applyTo(session: ReplaySession): Unit = session.startInput(startInput)
}
