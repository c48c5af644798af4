package app.functionkeykeyboard.host.server

import app.functionkeykeyboard.core.platform.TextMeasurer
import kotlinx.serialization.json.Json
import org.java_websocket.WebSocket
import org.java_websocket.framing.CloseFrame

// The browser's device state has fields that only the browser reads.
private val PROTOCOL_JSON: Json = Json { ignoreUnknownKeys = true }

/** Moves requests to the owner thread of one [SimulatedPhone], and its events back to the browser. */
class BrowserConnection(private val socket: WebSocket, private val textMeasurer: TextMeasurer) {
    private val scheduler: RealTimeScheduler =
        RealTimeScheduler(onIdle = ::flushChanges, onFailure = ::closeWithFailure)
    private val pendingResponses: ArrayDeque<HostEvent.Response> = ArrayDeque()
    private var phone: SimulatedPhone? = null

    fun receiveMessage(message: String) {
        val receivedAtMs = scheduler.getUptimeMs()
        scheduler.postTask {
            val (requestId, request) = PROTOCOL_JSON.decodeFromString<RequestEnvelope>(message)
            if (request is HostRequest.Connect) phone = SimulatedPhone(request, scheduler, textMeasurer, ::sendEvent)
            checkNotNull(phone) { "The first request must be connect" }.handleRequest(request, receivedAtMs) { result ->
                pendingResponses +=
                    HostEvent.Response(requestId, result.getOrNull(), result.exceptionOrNull()?.toString())
            }
        }
    }

    fun stopTasks(): Unit = scheduler.shutDown()

    // A response follows every change that its request caused, so that a test can wait for it.
    private fun flushChanges() {
        phone?.publishChanges()
        while (pendingResponses.isNotEmpty()) sendEvent(pendingResponses.removeFirst())
    }

    private fun sendEvent(event: HostEvent) {
        if (socket.isOpen) socket.send(PROTOCOL_JSON.encodeToString(event))
    }

    private fun closeWithFailure(cause: Throwable) {
        if (!socket.isOpen) return
        System.err.println(cause.stackTraceToString())
        socket.close(CloseFrame.UNEXPECTED_CONDITION, "The keyboard threw ${cause.javaClass.simpleName}.")
    }
}
