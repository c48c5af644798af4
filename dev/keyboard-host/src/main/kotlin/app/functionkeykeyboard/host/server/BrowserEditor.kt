package app.functionkeykeyboard.host.server

import app.functionkeykeyboard.core.editor.EditorAttributes
import app.functionkeykeyboard.core.keyevent.isConsumedByKeyLog
import app.functionkeykeyboard.core.keyevent.isLoggedKey
import app.functionkeykeyboard.core.platform.EditorConnection
import app.functionkeykeyboard.core.testing.FakeEditor

/** The browser's focused field. [editor] performs the edits, and the browser receives the result. */
class BrowserEditor(
    var request: HostRequest.StartInput,
    private val editor: FakeEditor,
    private val sendEvent: (HostEvent) -> Unit,
) : EditorConnection by editor {
    private var browserState: EditorState = request.state

    fun getAttributes(device: DeviceState): EditorAttributes = EditorAttributes(
        inputType = request.inputType,
        imeOptions = request.imeOptions,
        packageName = device.packageName,
        selectionStart = editor.selection.start,
        selectionEnd = editor.selection.end,
        isDeviceLocked = device.isDeviceLocked,
    )

    fun applyBrowserState(state: EditorState) {
        browserState = state
        if (state.text == editor.text) {
            editor.moveSelection(state.selectionStart, state.selectionEnd)
        } else {
            editor.replaceText(state.text, state.selectionStart, state.selectionEnd)
        }
    }

    fun publishState() {
        val state = EditorState(editor.text, editor.selection.start, editor.selection.end)
        if (state == browserState) return
        browserState = state
        sendEvent(HostEvent.EditorStateChange(request.editorId, state))
    }

    override fun commitText(text: String) {
        editor.commitText(text)
        if (request.isKeyLogField && text.isNotEmpty()) sendEvent(HostEvent.LoggedText(text))
    }

    override fun sendKeyDown(keyCode: Int, metaState: Int) {
        if (!request.isKeyLogField) return editor.sendKeyDown(keyCode, metaState)
        if (isLoggedKey(keyCode)) sendEvent(HostEvent.LoggedKey(keyCode, metaState))
        if (!isConsumedByKeyLog(keyCode, metaState)) editor.sendKeyDown(keyCode, metaState)
    }

    override fun performEditorAction(actionId: Int) {
        publishState()
        sendEvent(HostEvent.EditorAction(request.editorId))
    }
}
