package app.functionkeykeyboard.host.replay

import app.functionkeykeyboard.core.billing.ENTITLEMENT_FORMAT
import app.functionkeykeyboard.core.billing.Entitlement
import app.functionkeykeyboard.core.configuration.Configuration
import app.functionkeykeyboard.core.configuration.CustomKey
import app.functionkeykeyboard.core.configuration.KEYBOARD_STATE_FORMAT
import app.functionkeykeyboard.core.configuration.Macro
import app.functionkeykeyboard.core.configuration.Profile
import app.functionkeykeyboard.core.configuration.Settings
import app.functionkeykeyboard.core.configuration.SlotKind
import app.functionkeykeyboard.core.storage.getTimestamp
import app.functionkeykeyboard.core.testing.FakeDevice
import app.functionkeykeyboard.core.testing.createConfiguration
import app.functionkeykeyboard.core.testing.createRow

/** A device whose store holds what the app and the keyboard would have saved for [scenario]. */
fun createDevice(scenario: Scenario): FakeDevice {
    val scenarioSettings = withErrorPath("settings") { ScenarioSettings(scenario.settings) }
    validateCustomKeys(scenario.customKeys)
    validateMacros(scenario.macros)
    return FakeDevice().apply {
        writeConfiguration(createScenarioConfiguration(scenario, scenarioSettings.settings, scheduler.getTimestamp()))
        writeValue(KEYBOARD_STATE_FORMAT, scenarioSettings.keyboardState)
        writeValue(ENTITLEMENT_FORMAT, Entitlement(premium = scenario.isPremium))
    }
}

private fun createScenarioConfiguration(scenario: Scenario, settings: Settings, createdAt: String): Configuration {
    val customKeys = scenario.customKeys.map { CustomKey("custom:${it.label}", it.label, it.output, createdAt) }
    val macros = scenario.macros.map { Macro("macro:${it.label}", it.label, it.steps) }
    val userKeyReferences = customKeys.map { SlotKind.CUSTOM to it.id } + macros.map { SlotKind.MACRO to it.id }
    val profiles = scenario.profiles.mapIndexed { index, profile ->
        val preset = withErrorPath("profiles[$index]") { getPreset(profile.preset) }
        val row = createRow(preset.createSlotReferences() + userKeyReferences, preset.pinnedKeyCount)
        Profile(profile.packageNames, profile.isTerminal, row)
    }
    val presetMacros = scenario.profiles.flatMap { getPreset(it.preset).createMacros() }.distinct()
    return createConfiguration(settings, customKeys, macros).copy(macros = macros + presetMacros, profiles = profiles)
}
