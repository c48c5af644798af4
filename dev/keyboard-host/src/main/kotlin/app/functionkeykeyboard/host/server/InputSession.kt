package app.functionkeykeyboard.host.server

import app.functionkeykeyboard.core.KeyboardController
import app.functionkeykeyboard.core.editor.EditorAttributes
import app.functionkeykeyboard.core.macro.MacroPlayer
import app.functionkeykeyboard.core.macro.MacroResult
import app.functionkeykeyboard.core.macro.createMacroPlayer
import app.functionkeykeyboard.core.macro.parseMacroSteps
import app.functionkeykeyboard.core.platform.Scheduler
import app.functionkeykeyboard.core.testing.FakeClipboard
import app.functionkeykeyboard.core.testing.FakeEditor

/** Stands in for Android's input method manager: it connects the keyboard to the focused field. */
class InputSession(
    private val controller: KeyboardController,
    private val scheduler: Scheduler,
    private val clipboard: FakeClipboard,
    private val getDevice: () -> DeviceState,
    private val sendEvent: (HostEvent) -> Unit,
) {
    var editor: BrowserEditor? = null
        private set
    private var macroPlayer: MacroPlayer? = null

    fun startInput(request: HostRequest.StartInput) {
        val restartedEditor = findEditor(request.editorId)
        if (restartedEditor == null) {
            finishInput()
            editor = createEditor(request).also { macroPlayer = createMacroPlayer(scheduler, it) }
        } else {
            restartedEditor.request = request
        }
        startKeyboard(isRestart = restartedEditor != null)
    }

    fun startKeyboard(isRestart: Boolean) {
        editor?.let { controller.startInput(it.getAttributes(getDevice()), it, isRestart) }
    }

    fun finishInput() {
        macroPlayer?.cancelAllRuns()
        controller.finishInput()
        editor?.publishState()
        macroPlayer = null
        editor = null
    }

    fun playMacro(stepsJson: String, respond: Responder) {
        val player = macroPlayer ?: return respond(Result.success(MacroResult.INTERRUPTED.id))
        player.playMacro(
            parseMacroSteps(stepsJson),
            onStep = { stepIndex -> sendEvent(HostEvent.MacroStep(stepIndex)) },
            onFinish = { result -> respond(Result.success(result.id)) },
        )
    }

    private fun findEditor(editorId: Int): BrowserEditor? = editor?.takeIf { it.request.editorId == editorId }

    private fun createEditor(request: HostRequest.StartInput): BrowserEditor {
        val (text, selectionStart, selectionEnd) = request.state
        // Every field of the app edits text, including the test field while it declares a terminal's input type.
        val attributes = EditorAttributes(selectionStart = selectionStart, selectionEnd = selectionEnd)
        val fakeEditor = FakeEditor(attributes, text, scheduler, clipboard) { start, end, composingEnd ->
            if (findEditor(request.editorId) != null) controller.updateSelection(start, end, composingEnd)
        }
        return BrowserEditor(request, fakeEditor, sendEvent)
    }
}
