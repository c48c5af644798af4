package app.functionkeykeyboard.host.replay

import app.functionkeykeyboard.core.modifier.Modifier
import app.functionkeykeyboard.core.testing.EditorEvent
import kotlinx.serialization.Serializable

@Serializable
data class ReplayResult(
    val text: String,
    val selectionStart: Int,
    val selectionEnd: Int,
    val events: List<EditorEvent>,
    val modifiers: Map<Modifier, String>,
    val suggestions: List<String>,
    val emojiSuggestions: List<String>,
    val clipboard: List<String>,
    val learnedWords: List<String>,
    /** Omitted from the output when null. */
    val error: String? = null,
)

/** The state reported for a scenario that failed before its keyboard was shown. */
val EMPTY_RESULT: ReplayResult = ReplayResult(
    text = "",
    selectionStart = 0,
    selectionEnd = 0,
    events = emptyList(),
    modifiers = Modifier.entries.associateWith { "off" },
    suggestions = emptyList(),
    emojiSuggestions = emptyList(),
    clipboard = emptyList(),
    learnedWords = emptyList(),
)
