package app.functionkeykeyboard.host.server

import app.functionkeykeyboard.core.platform.AppRoute
import app.functionkeykeyboard.core.platform.Display
import app.functionkeykeyboard.core.platform.KeyboardPlatform
import app.functionkeykeyboard.core.platform.Scheduler
import app.functionkeykeyboard.core.platform.SystemActions
import app.functionkeykeyboard.core.platform.TextMeasurer
import app.functionkeykeyboard.core.pointer.PointerEvent
import app.functionkeykeyboard.core.render.AccessibilityAction.SHOW_ON_SCREEN
import app.functionkeykeyboard.core.storage.InMemoryStore
import app.functionkeykeyboard.core.testing.FakeClipboard
import app.functionkeykeyboard.core.testing.FakeFeedbackPlayer
import app.functionkeykeyboard.core.testing.TEST_ASSET_LOADER

/** The Kotlin side of one browser tab: the real keyboard and companion API on a platform of stand-ins. */
class SimulatedPhone(
    connectRequest: HostRequest.Connect,
    scheduler: Scheduler,
    textMeasurer: TextMeasurer,
    private val sendEvent: (HostEvent) -> Unit,
) : SystemActions {
    private var device: DeviceState = connectRequest.device
    private var display: Display? = null
    private val clipboard: FakeClipboard = FakeClipboard()
    private val store: BrowserStore =
        BrowserStore(InMemoryStore { key -> scheduler.postTask { reloadStoredValue(key) } }, ::device, sendEvent)
            .apply { connectRequest.storedValues.forEach(::applyBrowserValue) }
    private val platform: KeyboardPlatform = KeyboardPlatform(
        scheduler,
        textMeasurer,
        store,
        TEST_ASSET_LOADER,
        clipboard,
        ScriptedSpeechEngine(scheduler, ::device),
        FakeFeedbackPlayer(),
        systemActions = this,
        connectRequest.deviceLanguageTag,
    )
    private val keyboard: FrameSource = FrameSource(platform)
    private val input: InputSession = InputSession(keyboard.controller, scheduler, clipboard, ::device, sendEvent)
    private val companion: CompanionModule = CompanionModule(platform, device)
    private var preview: FrameSource? = null
    private var previewWidthDp: Float = 0f

    fun handleRequest(request: HostRequest, receivedAtMs: Long, respond: Responder) {
        when (request) {
            is HostRequest.Connect -> Unit
            is HostRequest.SetValue -> store.applyBrowserValue(request.key, request.value)
            is HostRequest.SetDevice -> applyDeviceState(request.device)
            is HostRequest.SetDisplay -> applyDisplay(request)
            is HostRequest.SetPreviewWidth -> replacePreview(request.widthDp)
            is HostRequest.StartInput -> input.startInput(request)
            is HostRequest.SetEditorState -> input.editor?.applyBrowserState(request.state)
            is HostRequest.FinishInput -> input.finishInput()
            is HostRequest.SendPointerEvent -> sendPointerEvent(request, receivedAtMs)
            is HostRequest.ShowNode -> keyboard.controller.performAccessibilityAction(request.nodeId, SHOW_ON_SCREEN)
            is HostRequest.CopyText -> clipboard.copyText(request.text)
            is HostRequest.PlayMacro -> return input.playMacro(request.stepsJson, respond)
            is HostRequest.CallCompanion -> return companion.callFunction(request.name, request.parameters, respond)
        }
        respond(Result.success(null))
    }

    fun publishChanges() {
        input.editor?.let { editor ->
            editor.publishState()
            keyboard.takeChangedFrame()?.let { sendEvent(HostEvent.KeyboardFrame(it)) }
        }
        preview?.takeChangedFrame()?.let { sendEvent(HostEvent.PreviewFrame(it)) }
    }

    override fun showInputMethodPicker(): Unit = sendEvent(HostEvent.ShowInputMethodPicker)

    override fun openApp(route: AppRoute): Unit = sendEvent(HostEvent.OpenApp(route.uri))

    private fun reloadStoredValue(key: String) {
        listOfNotNull(keyboard, preview).forEach { it.controller.reloadStoredValue(key) }
    }

    private fun sendPointerEvent(request: HostRequest.SendPointerEvent, timeMs: Long) {
        keyboard.controller.handlePointerEvent(with(request) { PointerEvent(action, pointerId, x, y, timeMs) })
    }

    private fun applyDeviceState(newState: DeviceState) {
        val oldState = device
        device = newState
        if (newState.billingOutcome != oldState.billingOutcome || newState.isPremiumOwned != oldState.isPremiumOwned) {
            companion.configureBilling(newState)
        }
        if (newState.packageName != oldState.packageName || newState.isDeviceLocked != oldState.isDeviceLocked) {
            input.startKeyboard(isRestart = false)
        }
    }

    private fun applyDisplay(request: HostRequest.SetDisplay) {
        val newDisplay = with(request) {
            val isLandscape = widthDp > screenHeightDp
            Display(widthDp, screenHeightDp, isLandscape, isSystemDark, hasHardwareKeyboard, bottomInsetDp)
        }
        display = newDisplay
        keyboard.controller.setDisplay(newDisplay)
        updatePreviewDisplay()
    }

    private fun replacePreview(widthDp: Float?) {
        preview = widthDp?.let { FrameSource(platform) }
        previewWidthDp = widthDp ?: 0f
        updatePreviewDisplay()
    }

    private fun updatePreviewDisplay() {
        display?.let { preview?.controller?.setDisplay(it.copy(widthDp = previewWidthDp, hasHardwareKeyboard = false)) }
    }
}
