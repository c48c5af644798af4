package app.functionkeykeyboard.host.replay

import app.functionkeykeyboard.core.macro.MacroStep
import kotlinx.serialization.Serializable
import kotlinx.serialization.json.JsonArray
import kotlinx.serialization.json.JsonElement
import kotlinx.serialization.json.JsonNull
import kotlinx.serialization.json.JsonObject
import kotlinx.serialization.json.JsonTransformingSerializer

typealias ScenarioMacroStep =
    @Serializable(ScenarioMacroStepSerializer::class)
    MacroStep

/** Accepts the fields of the other step type when they are null or empty, such as `"modifiers": []` with text. */
object ScenarioMacroStepSerializer : JsonTransformingSerializer<MacroStep>(MacroStep.serializer()) {
    override fun transformDeserialize(element: JsonElement): JsonElement {
        require(element is JsonObject) { "macro step must be an object, got $element" }
        return JsonObject(element.filterValues { it != JsonNull && it != JsonArray(emptyList()) })
    }
}
