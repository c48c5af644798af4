package app.functionkeykeyboard.host.replay

import app.functionkeykeyboard.core.macro.MacroStep
import app.functionkeykeyboard.core.platform.readJson
import app.functionkeykeyboard.core.testing.TEST_ASSET_LOADER
import app.functionkeykeyboard.core.text.findCharacterEndIndices
import kotlinx.serialization.Serializable

/** The limits that the app's editors enforce. The core has no use for them, so it does not read them. */
@Serializable
private class UserKeyLimits(val maxLabelLength: Int, val maxOutputLength: Int, val maxMacroStepCount: Int)

@Serializable
private class LimitsAsset(val limits: UserKeyLimits)

private val LIMITS: UserKeyLimits = TEST_ASSET_LOADER.readJson("settings.json", LimitsAsset.serializer()).limits

fun validateCustomKeys(customKeys: List<ScenarioCustomKey>) {
    customKeys.forEachIndexed { index, key ->
        withErrorPath("customKeys[$index]") {
            validateLabel(key.label, earlierLabels = customKeys.take(index).map { it.label })
            validateLength("output", key.output, LIMITS.maxOutputLength)
        }
    }
}

fun validateMacros(macros: List<ScenarioMacro>) {
    macros.forEachIndexed { index, macro ->
        withErrorPath("macros[$index]") {
            validateLabel(macro.label, earlierLabels = macros.take(index).map { it.label })
            requireInRange("step count", macro.steps.size, 1..LIMITS.maxMacroStepCount)
            macro.steps.forEach(::validateMacroStep)
        }
    }
}

private fun validateMacroStep(step: MacroStep): Unit = when (step) {
    is MacroStep.Chord -> require(step.keyCode > 0) { "keyCode must be positive, got ${step.keyCode}" }
    is MacroStep.Text -> validateLength("text", step.text, LIMITS.maxOutputLength)
}

private fun validateLabel(label: String, earlierLabels: List<String>) {
    validateLength("label", label.trim(), LIMITS.maxLabelLength)
    require(label !in earlierLabels) { "label must be unique, got \"$label\" again" }
}

private fun validateLength(name: String, text: String, maxLength: Int): Unit =
    requireInRange("$name length", findCharacterEndIndices(text).size, 1..maxLength)
