package app.functionkeykeyboard.host.replay

import app.functionkeykeyboard.core.editor.Selection

private const val PACKAGE_PREFIX_PATTERN: String = """app\.functionkeykeyboard\.(\w+\.)+"""

/** Prefixes the message of any failure in [block] with [path], the part of the scenario that it handles. */
fun <T> withErrorPath(path: String, block: () -> T): T =
    runCatching(block).getOrElse { throw IllegalArgumentException("$path: ${describeFailure(it)}", it) }

/** Omits the package names in a kotlinx.serialization message, and its later lines on configuring that library. */
fun describeFailure(failure: Throwable): String =
    failure.message?.lines()?.first()?.replace(Regex(PACKAGE_PREFIX_PATTERN), "") ?: failure.toString()

fun <T : Comparable<T>> requireInRange(name: String, value: T, range: ClosedRange<T>) {
    require(value in range) { "$name must be in $range, got $value" }
}

fun requireOneOf(name: String, value: String, allowedValues: Collection<String>) {
    require(value in allowedValues) { "$name must be one of $allowedValues, got \"$value\"" }
}

/** The offsets may be in either order, as on Android. */
fun createValidSelection(selectionStart: Int, selectionEnd: Int, text: String): Selection {
    requireInRange("selectionStart", selectionStart, 0..text.length)
    requireInRange("selectionEnd", selectionEnd, 0..text.length)
    return Selection(minOf(selectionStart, selectionEnd), maxOf(selectionStart, selectionEnd))
}
