package app.functionkeykeyboard.host.replay

import app.functionkeykeyboard.core.configuration.KeyboardState
import app.functionkeykeyboard.core.configuration.SettingRange
import app.functionkeykeyboard.core.configuration.Settings
import app.functionkeykeyboard.core.testing.DEFAULT_SETTINGS
import app.functionkeykeyboard.core.testing.TEST_ASSETS
import kotlinx.serialization.json.Json
import kotlinx.serialization.json.JsonElement
import kotlinx.serialization.json.JsonObject
import kotlinx.serialization.json.decodeFromJsonElement
import kotlinx.serialization.json.encodeToJsonElement
import kotlinx.serialization.json.jsonObject

private val KEYBOARD_STATE_FIELDS: Set<String> = setOf("currentLanguage", "oneHanded")

/** A scenario's `settings`, divided between the two stored values that hold them. */
class ScenarioSettings(fields: Map<String, JsonElement>) {
    val keyboardState: KeyboardState =
        Json.decodeFromJsonElement(JsonObject(fields.filterKeys { it in KEYBOARD_STATE_FIELDS }))

    val settings: Settings = Json.decodeFromJsonElement(JsonObject(getDefaultFields() + fields - KEYBOARD_STATE_FIELDS))

    // The core would replace an invalid value with its default, which would hide a mistake in the scenario.
    init {
        val languageIds = TEST_ASSETS.languages.map { it.id }
        keyboardState.currentLanguage?.let { requireOneOf("currentLanguage", it, languageIds) }
        settings.enabledLanguages.forEach { requireOneOf("enabledLanguages entry", it, languageIds) }
        require(settings.enabledLanguages.isNotEmpty()) { "enabledLanguages must not be empty" }

        val limits = TEST_ASSETS.settings.limits
        requireInLimits("heightPct", settings.heightPct, limits.heightPct)
        requireInLimits("haptic", settings.haptic, limits.haptic)
        requireInLimits("volume", settings.volume, limits.volume)
        requireInLimits("longPressMs", settings.longPressMs, limits.longPressMs)
    }

    private fun requireInLimits(name: String, value: Int, limits: SettingRange): Unit =
        requireInRange(name, value, limits.min..limits.max)

    private fun getDefaultFields(): JsonObject {
        val languageIds = DEFAULT_SETTINGS.enabledLanguages + listOfNotNull(keyboardState.currentLanguage)
        return Json.encodeToJsonElement(DEFAULT_SETTINGS.copy(enabledLanguages = languageIds.distinct())).jsonObject
    }
}
