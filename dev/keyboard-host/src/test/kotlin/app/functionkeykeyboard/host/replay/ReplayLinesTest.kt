package app.functionkeykeyboard.host.replay

import kotlinx.serialization.json.Json
import java.io.StringWriter
import kotlin.test.Test
import kotlin.test.assertEquals

private const val TAP_A = """{"steps":[{"tap":"a"}]}"""

class ReplayLinesTest {
    @Test
    fun `result has the documented fields and no error field`() {
        val expectedJson = """{
            "text":"a","selectionStart":1,"selectionEnd":1,"events":[{"type":"commitText","text":"a"}],
            "modifiers":{"ctrl":"off","alt":"off","shift":"off","meta":"off"},
            "suggestions":[],"emojiSuggestions":[],"clipboard":[],"learnedWords":[]}"""

        val outputLine = replayText("""{"editor":{"inputType":0},"steps":[{"tap":"a"}]}""").single()

        assertEquals(Json.parseToJsonElement(expectedJson), Json.parseToJsonElement(outputLine))
    }

    @Test
    fun `each scenario starts on a new keyboard`() {
        assertEquals(listOf("", "a"), getResultTexts("""{"steps":[{"tap":"ctrl"},{"tap":"ctrl"}]}""" + "\n$TAP_A"))
    }

    @Test
    fun `scenario after an invalid line still runs`() {
        assertEquals(listOf("", "a"), getResultTexts("not JSON\n$TAP_A"))
    }

    @Test
    fun `blank lines give no result`() {
        assertEquals(listOf("a"), getResultTexts("\n  \n$TAP_A\n\n"))
    }

    @Test
    fun `byte-order mark and CRLF are ignored`() {
        assertEquals(listOf("a", "a"), getResultTexts("\uFEFF$TAP_A\r\n$TAP_A\r\n"))
    }

    private fun replayText(input: String) =
        StringWriter().also { replayLines(input.reader(), it) }.toString().reader().readLines()

    private fun getResultTexts(input: String) = replayText(input).map { Json.decodeFromString<ReplayResult>(it).text }
}
