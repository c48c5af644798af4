package app.functionkeykeyboard.host.server

import java.io.OutputStream
import kotlin.system.exitProcess

fun main(arguments: Array<String>) {
    val (hostPort, metroPort) = arguments.map(String::toInt)
    val server =
        HostServer(hostPort, allowedOrigins = setOf("http://localhost:$metroPort", "http://127.0.0.1:$metroPort"))
    server.startListening()
    println("The keyboard host is listening on port $hostPort.")

    // Standard input is a pipe from `npm run dev`. It closes however that process ends.
    System.`in`.transferTo(OutputStream.nullOutputStream())
    exitProcess(0)
}
