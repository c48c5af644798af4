package app.functionkeykeyboard.host.server

import app.functionkeykeyboard.core.platform.TextMeasurer
import org.java_websocket.WebSocket
import org.java_websocket.drafts.Draft
import org.java_websocket.exceptions.InvalidDataException
import org.java_websocket.framing.CloseFrame
import org.java_websocket.handshake.ClientHandshake
import org.java_websocket.handshake.ServerHandshakeBuilder
import org.java_websocket.server.WebSocketServer
import java.net.InetSocketAddress
import java.util.concurrent.CompletableFuture

/** Listens on loopback. Any web page can connect to a local port, so the handshake must have an allowed `Origin`. */
class HostServer(port: Int, private val allowedOrigins: Set<String>) :
    WebSocketServer(InetSocketAddress("127.0.0.1", port)) {
    private val textMeasurer: TextMeasurer = AwtTextMeasurer()
    private val startResult: CompletableFuture<Unit> = CompletableFuture()

    /** Returns once the port is bound, and throws when it cannot be. */
    fun startListening() {
        isDaemon = true
        isReuseAddr = true
        isTcpNoDelay = true
        connectionLostTimeout = 0
        start()
        startResult.join()
    }

    override fun onStart() {
        startResult.complete(Unit)
    }

    override fun onWebsocketHandshakeReceivedAsServer(
        socket: WebSocket,
        draft: Draft,
        request: ClientHandshake,
    ): ServerHandshakeBuilder {
        val origin = request.getFieldValue("Origin")
        if (origin !in allowedOrigins) {
            throw InvalidDataException(
                CloseFrame.POLICY_VALIDATION,
                "Origin must be one of $allowedOrigins, got \"$origin\"",
            )
        }
        return super.onWebsocketHandshakeReceivedAsServer(socket, draft, request)
    }

    override fun onOpen(socket: WebSocket, handshake: ClientHandshake) {
        socket.setAttachment(BrowserConnection(socket, textMeasurer))
    }

    override fun onMessage(socket: WebSocket, message: String) {
        socket.getAttachment<BrowserConnection>().receiveMessage(message)
    }

    override fun onClose(socket: WebSocket, code: Int, reason: String?, isRemote: Boolean) {
        socket.getAttachment<BrowserConnection?>()?.stopTasks()
    }

    override fun onError(socket: WebSocket?, exception: Exception) {
        if (!startResult.completeExceptionally(exception)) System.err.println("WebSocket error: $exception")
    }
}
