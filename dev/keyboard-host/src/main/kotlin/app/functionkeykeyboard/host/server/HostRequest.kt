package app.functionkeykeyboard.host.server

import app.functionkeykeyboard.core.pointer.PointerAction
import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

/** Answers one request, with null when the request has no result. */
typealias Responder = (Result<String?>) -> Unit

@Serializable
data class RequestEnvelope(val requestId: Int, val request: HostRequest)

/** A message from the browser. dev/host/protocol.ts declares the other side. */
@Serializable
sealed interface HostRequest {
    @Serializable
    @SerialName("connect")
    class Connect(val storedValues: Map<String, String>, val deviceLanguageTag: String, val device: DeviceState) :
        HostRequest

    @Serializable
    @SerialName("setValue")
    class SetValue(val key: String, val value: String) : HostRequest

    @Serializable
    @SerialName("setDevice")
    class SetDevice(val device: DeviceState) : HostRequest

    @Serializable
    @SerialName("setDisplay")
    class SetDisplay(
        val widthDp: Float,
        val screenHeightDp: Float,
        val isSystemDark: Boolean,
        val hasHardwareKeyboard: Boolean,
        val bottomInsetDp: Float,
    ) : HostRequest

    /** [widthDp] is null when the app shows no `KeyboardPreview`. */
    @Serializable
    @SerialName("setPreviewWidth")
    class SetPreviewWidth(val widthDp: Float?) : HostRequest

    /** A repeated [editorId] is a restart. */
    @Serializable
    @SerialName("startInput")
    class StartInput(
        val editorId: Int,
        val inputType: Int,
        val imeOptions: Int,
        val isKeyLogField: Boolean,
        val state: EditorState,
    ) : HostRequest

    @Serializable
    @SerialName("setEditorState")
    class SetEditorState(val state: EditorState) : HostRequest

    @Serializable
    @SerialName("finishInput")
    data object FinishInput : HostRequest

    @Serializable
    @SerialName("sendPointerEvent")
    class SendPointerEvent(val action: PointerAction, val pointerId: Int, val x: Float, val y: Float) : HostRequest

    @Serializable
    @SerialName("showNode")
    class ShowNode(val nodeId: String) : HostRequest

    @Serializable
    @SerialName("copyText")
    class CopyText(val text: String) : HostRequest

    @Serializable
    @SerialName("playMacro")
    class PlayMacro(val stepsJson: String) : HostRequest

    /** A call of the `CompanionApi` function [name]. */
    @Serializable
    @SerialName("callCompanion")
    class CallCompanion(val name: String, val parameters: List<String>) : HostRequest
}
