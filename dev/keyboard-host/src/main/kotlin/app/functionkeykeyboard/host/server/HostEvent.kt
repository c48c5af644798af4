package app.functionkeykeyboard.host.server

import app.functionkeykeyboard.core.render.AccessibilityNode
import app.functionkeykeyboard.core.render.DrawCommand
import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

@Serializable
data class EditorState(val text: String, val selectionStart: Int, val selectionEnd: Int)

@Serializable
class FrameData(
    val widthDp: Float,
    val heightDp: Float,
    val backgroundColor: Int,
    val commands: List<DrawCommand>,
    val nodes: List<AccessibilityNode>,
)

/** A message to the browser. dev/host/protocol.ts declares the other side. */
@Serializable
sealed interface HostEvent {
    @Serializable
    @SerialName("response")
    class Response(val requestId: Int, val result: String?, val error: String?) : HostEvent

    @Serializable
    @SerialName("frame")
    class KeyboardFrame(val frame: FrameData) : HostEvent

    @Serializable
    @SerialName("previewFrame")
    class PreviewFrame(val frame: FrameData) : HostEvent

    @Serializable
    @SerialName("value")
    class Value(val key: String, val value: String) : HostEvent

    @Serializable
    @SerialName("editorState")
    class EditorStateChange(val editorId: Int, val state: EditorState) : HostEvent

    @Serializable
    @SerialName("editorAction")
    class EditorAction(val editorId: Int) : HostEvent

    @Serializable
    @SerialName("loggedKey")
    class LoggedKey(val keyCode: Int, val metaState: Int) : HostEvent

    @Serializable
    @SerialName("loggedText")
    class LoggedText(val text: String) : HostEvent

    @Serializable
    @SerialName("macroStep")
    class MacroStep(val stepIndex: Int) : HostEvent

    @Serializable
    @SerialName("openApp")
    class OpenApp(val uri: String) : HostEvent

    @Serializable
    @SerialName("showInputMethodPicker")
    data object ShowInputMethodPicker : HostEvent
}
