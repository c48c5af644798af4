package app.functionkeykeyboard.host.replay

import kotlinx.serialization.json.Json
import java.io.Reader
import java.io.Writer

private const val BYTE_ORDER_MARK: String = "\uFEFF"

/** The entry point of `npm run replay`; docs/replay.md describes the format. */
fun main() {
    replayLines(System.`in`.reader(), System.out.writer())
}

/** Flushes each result, so that a client can wait for it before sending the next scenario. */
fun replayLines(input: Reader, output: Writer) {
    input.buffered().lineSequence()
        .map { it.removePrefix(BYTE_ORDER_MARK) }
        .filter { it.isNotBlank() }
        .forEach { line ->
            output.appendLine(Json.encodeToString(replayScenario(line)))
            output.flush()
        }
}

/** Runs one line of input on a new keyboard. Any failure becomes the result's `error`. */
fun replayScenario(line: String): ReplayResult {
    val session = runCatching { ReplaySession(decodeScenario(line)) }
        .getOrElse { return EMPTY_RESULT.copy(error = describeFailure(it)) }
    val failure = runCatching(session::runSteps).exceptionOrNull()
    return session.createResult().copy(error = failure?.let(::describeFailure))
}
