package app.functionkeykeyboard.host.replay

import app.functionkeykeyboard.core.clipboard.CLIPBOARD_FORMAT
import app.functionkeykeyboard.core.editor.EditorAttributes
import app.functionkeykeyboard.core.emoji.EMOJI_PREFS_FORMAT
import app.functionkeykeyboard.core.modifier.Modifier
import app.functionkeykeyboard.core.pointer.PointerAction
import app.functionkeykeyboard.core.suggestion.USER_WORDS_FORMAT
import app.functionkeykeyboard.core.testing.FakeEditor
import app.functionkeykeyboard.core.testing.KeyboardDriver

/** The keyboard of one scenario, shown on the scenario's first editor. */
class ReplaySession(private val scenario: Scenario) {
    val keyboard: KeyboardDriver = KeyboardDriver(createDevice(scenario))
    private val editors: MutableList<FakeEditor> = mutableListOf()
    private val pressedIds: MutableSet<String> = mutableSetOf()

    /** The nodes whose pointers were down when input finished. A later step may release or replace such a pointer. */
    private val interruptedIds: MutableSet<String> = mutableSetOf()

    init {
        withErrorPath("editor") { startInput(scenario.editor) }
    }

    fun runSteps() {
        scenario.steps.forEachIndexed { index, step ->
            withErrorPath("step $index") {
                decodeStep(step).applyTo(this)
                keyboard.device.scheduler.runPendingTasks()
            }
        }
    }

    /** Finishes the previous editor first, so this is never a restart. */
    fun startInput(editor: ScenarioEditor) {
        requireInRange("imeOptions", editor.imeOptions, Int.MIN_VALUE..UInt.MAX_VALUE.toLong())
        val selection = createValidSelection(editor.selectionStart, editor.selectionEnd, editor.text)
        val attributes = EditorAttributes(
            inputType = editor.inputType,
            imeOptions = editor.imeOptions.toInt(),
            packageName = editor.packageName,
            isDeviceLocked = scenario.isDeviceLocked,
        )
        finishInput()
        keyboard.startInput(attributes, editor.text, selection)
        editors += keyboard.editor
    }

    fun finishInput() {
        keyboard.finishInput()
        interruptedIds += pressedIds
    }

    fun pressKey(id: String) {
        if (interruptedIds.remove(id)) keyboard.releaseKey(id, PointerAction.CANCEL)
        keyboard.pressKey(id)
        pressedIds += id
    }

    fun releaseKey(id: String) {
        keyboard.releaseKey(id)
        pressedIds -= id
        interruptedIds -= id
    }

    fun createResult(): ReplayResult {
        val suggestions = keyboard.controller.getSuggestions()
        val skinTone = keyboard.device.readValue(EMOJI_PREFS_FORMAT).skinTone
        return ReplayResult(
            text = keyboard.editor.text,
            selectionStart = keyboard.editor.selection.start,
            selectionEnd = keyboard.editor.selection.end,
            events = editors.flatMap { it.events },
            modifiers = Modifier.entries.associateWith { keyboard.controller.getModifierState(it).name.lowercase() },
            suggestions = suggestions.candidates,
            emojiSuggestions = suggestions.emoji.map { it.getText(skinTone) },
            clipboard = keyboard.device.readValue(CLIPBOARD_FORMAT).map { it.text },
            learnedWords = keyboard.device.readValue(USER_WORDS_FORMAT).map { it.word },
        )
    }
}
