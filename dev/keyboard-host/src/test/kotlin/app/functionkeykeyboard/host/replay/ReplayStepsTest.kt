package app.functionkeykeyboard.host.replay

import app.functionkeykeyboard.core.modifier.Modifier
import app.functionkeykeyboard.core.testing.EditorEvent
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals

class ReplayStepsTest {
    @Test
    fun `two taps are close enough to lock a modifier`() {
        assertEquals("locked", replaySteps("""{"tap":"ctrl"},{"tap":"ctrl"}""").modifiers[Modifier.CTRL])
    }

    @Test
    fun `tap scrolls its node into view`() {
        assertEquals(EditorEvent.KeyDown(142, 0), replaySteps("""{"tap":"f12"}""").events.first())
    }

    @Test
    fun `key repeats during a wait between pointerDown and pointerUp`() {
        val steps = """{"pointerDown":"backspace"},{"waitMs":460},{"pointerUp":"backspace"},{"waitMs":500}"""

        assertEquals("abc", replaySteps(steps, """"editor":{"text":"abcdef"}""").text)
    }

    @Test
    fun `drag on the space bar moves the cursor`() {
        assertEquals(3, replaySteps("""{"drag":"space","deltaX":-36}""", """"editor":{"text":"abcdef"}""").selectionEnd)
    }

    @Test
    fun `typeText uses Shift, popups, both symbol pages and Enter`() {
        val multiLineEditor = """"editor":{"inputType":131073}"""

        assertEquals("É=[1]\n", replaySteps("""{"typeText":"É=[1]\n"}""", multiLineEditor).text)
    }

    @Test
    fun `typeText keeps the Shift of a chord`() {
        val result = replaySteps("""{"tap":"alt"},{"tap":"shift"},{"typeText":"a"}""")

        assertContains(result.events, EditorEvent.KeyDown(29, 0x53))
    }

    @Test
    fun `touch is in key units from the top left of q`() {
        assertEquals("qaz", replaySteps("""{"touch":[0.5,0.5]},{"touch":[1,1.5]},{"touch":[2,2.5]}""").text)
    }

    @Test
    fun `setSelection selects text in the editor`() {
        assertEquals("axd", replaySteps("""{"typeText":"abcd"},{"setSelection":[1,3]},{"tap":"x"}""").text)
    }

    @Test
    fun `copy reaches the clipboard history unless it is sensitive`() {
        val result = replaySteps("""{"copy":"one"},{"copy":"secret","isSensitive":true},{"copy":"two"}""")

        assertEquals(listOf("two", "one"), result.clipboard)
    }

    @Test
    fun `finishInput hides the keyboard`() {
        assertEquals(emptyList(), replaySteps("""{"finishInput":true},{"copy":"one"}""").clipboard)
    }

    @Test
    fun `pointer that was down when input finished can be released`() {
        assertEquals("", replaySteps("""{"pointerDown":"a"},{"startInput":{}},{"pointerUp":"a"}""").text)
    }

    @Test
    fun `pointer that was down when input finished can be pressed again`() {
        val result = replaySteps("""{"pointerDown":"a"},{"startInput":{}},{"pointerDown":"a"},{"pointerUp":"a"}""")

        assertEquals("a", result.text)
    }

    @Test
    fun `text is that of the last editor`() {
        assertEquals("1b", replaySteps("""{"tap":"a"},{"startInput":{"text":"1"}},{"tap":"b"}""").text)
    }

    @Test
    fun `events are those of every editor`() {
        val result = replaySteps("""{"tap":"a"},{"startInput":{}},{"tap":"b"}""")

        assertEquals(listOf(EditorEvent.CommitText("a"), EditorEvent.CommitText("b")), result.events)
    }

    @Test
    fun `suggestions are ready after the last step`() {
        assertEquals("the", replaySteps("""{"typeText":"teh"}""").suggestions.first())
    }

    @Test
    fun `emoji suggestions are ready after the last step`() {
        assertEquals("🔥", replaySteps("""{"typeText":"fire"}""").emojiSuggestions.first())
    }

    @Test
    fun `learned words are stored after the last step`() {
        val result = replaySteps("""{"typeText":"zorblax zorblax zorblax "}""")

        assertEquals(listOf("zorblax"), result.learnedWords)
    }
}
