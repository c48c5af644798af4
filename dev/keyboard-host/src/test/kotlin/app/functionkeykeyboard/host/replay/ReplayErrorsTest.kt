package app.functionkeykeyboard.host.replay

import org.junit.jupiter.api.DynamicTest.dynamicTest
import org.junit.jupiter.api.TestFactory
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals

class ReplayErrorsTest {
    @Test
    fun `error has the step index and the cause`() {
        assertEquals("step 1: The frame has no node with id \"f13\"", getReplayError("""{"tap":"a"},{"tap":"f13"}"""))
    }

    @Test
    fun `result describes the state at the failing step`() {
        assertEquals("a", replayScenario("""{"steps":[{"tap":"a"},{"swipe":"b"},{"tap":"c"}]}""").text)
    }

    @Test
    fun `scenario without steps names the missing field`() {
        assertContains(replayScenario("{}").error.orEmpty(), "'steps' is required")
    }

    @TestFactory
    fun `invalid step names its cause`() = mapOf(
        """{"swipe":"a"}""" to "step must be an object with one of [tap, ",
        """{"tap":"a","waitMs":1}""" to "unknown key 'waitMs'",
        """{"drag":"space"}""" to "'deltaX' is required",
        """{"drag":"space","deltaX":1e9}""" to "deltaX must be in",
        """{"waitMs":-1}""" to "waitMs must be in 0..86400000, got -1",
        """{"touch":[1]}""" to "touch must be [x, y], got [1.0]",
        """{"setSelection":[0,1]}""" to "selectionEnd must be in 0..0, got 1",
        """{"pointerUp":"a"}""" to "No pointer is down on id \"a\"",
        """{"typeText":"я"}""" to "no key for \"я\"",
        """{"finishInput":true},{"typeText":"1"}""" to "did not open page SYMBOLS",
        """{"finishInput":true},{"typeText":"A"}""" to "did not turn Shift on",
        """{"finishInput":false}""" to "finishInput must be true",
    ).map { (step, expectedCause) -> dynamicTest(step) { assertContains(getReplayError(step), expectedCause) } }

    @TestFactory
    fun `invalid field names its cause`() = mapOf(
        """"setings":{}""" to "unknown key 'setings'",
        """"editor":{"inputType":"text"}""" to "editor.inputType",
        """"editor":{"text":"ab","selectionStart":3}""" to "editor: selectionStart must be in 0..2, got 3",
        """"settings":{"heightPct":200}""" to "settings: heightPct must be in 70..130, got 200",
        """"settings":{"theme":"blue"}""" to "'blue'",
        """"settings":{"autoCorrect":false}""" to "unknown key 'autoCorrect'",
        """"settings":{"enabledLanguages":[]}""" to "enabledLanguages must not be empty",
        """"settings":{"currentLanguage":"xx"}""" to "currentLanguage must be one of [en, ",
        """"customKeys":[{"label":" ","output":"a"}]""" to "customKeys[0]: label length must be in 1..8, got 0",
        """"customKeys":[{"label":"a","output":"a"},{"label":"a","output":"b"}]""" to "label must be unique",
        """"macros":[{"label":"a","steps":[]}]""" to "macros[0]: step count must be in 1..20, got 0",
        """"profiles":[{"preset":"nano","packageNames":[]}]""" to "profiles[0]: preset must be one of [shell, ",
    ).map { (field, expectedCause) -> dynamicTest(field) { assertContains(getReplayError("", field), expectedCause) } }
}
