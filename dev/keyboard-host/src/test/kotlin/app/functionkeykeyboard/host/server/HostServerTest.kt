package app.functionkeykeyboard.host.server

import java.net.URI
import java.net.http.HttpClient
import java.net.http.WebSocket
import java.net.http.WebSocketHandshakeException
import java.util.concurrent.CompletionException
import kotlin.test.AfterTest
import kotlin.test.Test
import kotlin.test.assertFailsWith
import kotlin.test.assertFalse
import kotlin.test.assertIs
import kotlin.test.assertTrue

class HostServerTest {
    private val server = HostServer(port = 0, allowedOrigins = setOf("http://localhost:8081")).apply {
        startListening()
    }

    @AfterTest
    fun stopServer() = server.stop()

    @Test
    fun `listens on loopback`() {
        assertTrue(server.address.address.isLoopbackAddress)
    }

    @Test
    fun `accepts the origin of the preview`() {
        assertFalse(openSocket(origin = "http://localhost:8081").isInputClosed)
    }

    @Test
    fun `refuses another site`() = assertHandshakeRefused(origin = "https://example.com")

    @Test
    fun `refuses another local port`() = assertHandshakeRefused(origin = "http://localhost:3000")

    @Test
    fun `refuses a handshake without an origin`() = assertHandshakeRefused(origin = null)

    private fun assertHandshakeRefused(origin: String?) {
        assertIs<WebSocketHandshakeException>(assertFailsWith<CompletionException> { openSocket(origin) }.cause)
    }

    private fun openSocket(origin: String?): WebSocket = HttpClient.newHttpClient().newWebSocketBuilder()
        .apply { if (origin != null) header("Origin", origin) }
        .buildAsync(URI("ws://127.0.0.1:${server.port}"), object : WebSocket.Listener {})
        .join()
}
