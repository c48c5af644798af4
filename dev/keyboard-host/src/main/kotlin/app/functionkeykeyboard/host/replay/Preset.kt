package app.functionkeykeyboard.host.replay

import app.functionkeykeyboard.core.configuration.Macro
import app.functionkeykeyboard.core.configuration.SlotKind
import app.functionkeykeyboard.core.platform.readJson
import app.functionkeykeyboard.core.testing.TEST_ASSET_LOADER
import kotlinx.serialization.Serializable
import kotlinx.serialization.builtins.ListSerializer

private val PRESETS_BY_ID: Map<String, Preset> =
    TEST_ASSET_LOADER.readJson("presets.json", ListSerializer(Preset.serializer())).associateBy { it.id }

/** Exactly one of the properties is present. */
@Serializable
class PresetKey(val builtinKeyId: String? = null, val macro: ScenarioMacro? = null)

/** An entry of `presets.json`. On a phone it is the app that turns one into a row and macros. */
@Serializable
class Preset(val id: String, val pinnedKeyCount: Int, private val keys: List<PresetKey>) {
    fun createMacros(): List<Macro> =
        keys.mapIndexedNotNull { index, key -> key.macro?.let { Macro(getMacroId(index), it.label, it.steps) } }

    fun createSlotReferences(): List<Pair<SlotKind, String>> = keys.mapIndexed { index, key ->
        if (key.builtinKeyId == null) SlotKind.MACRO to getMacroId(index) else SlotKind.BUILTIN to key.builtinKeyId
    }

    private fun getMacroId(keyIndex: Int): String = "$id-$keyIndex"
}

fun getPreset(id: String): Preset {
    requireOneOf("preset", id, PRESETS_BY_ID.keys)
    return PRESETS_BY_ID.getValue(id)
}
