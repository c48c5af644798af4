package app.functionkeykeyboard.host.replay

import app.functionkeykeyboard.core.configuration.KEYBOARD_STATE_FORMAT
import app.functionkeykeyboard.core.configuration.OneHandedSide
import app.functionkeykeyboard.core.testing.EditorEvent
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals

private const val PREMIUM = """"isPremium":true"""
private const val CUSTOM_KEY = """"customKeys":[{"label":"home","output":"~/"}]"""
private const val MACRO = """"macros":[{"label":"ls","steps":[{"type":"text","text":"ls -l"}]}]"""
private const val SSH_EDITOR = """"editor":{"packageName":"org.example.ssh"}"""
private const val TMUX_PROFILE =
    """"profiles":[{"preset":"tmux","packageNames":["org.example.ssh"],"isTerminal":true}]"""

class ReplayScenarioFieldsTest {
    @Test
    fun `editor has the given text and selection`() {
        val result = replaySteps("""{"tap":"x"}""", """"editor":{"text":"abc","selectionStart":0,"selectionEnd":2}""")

        assertEquals("xc", result.text)
    }

    @Test
    fun `imeOptions may be written unsigned`() {
        val result = replaySteps("""{"tap":"enter"}""", """"editor":{"imeOptions":2147483651}""")

        assertEquals(listOf(EditorEvent.EditorAction(3)), result.events)
    }

    @Test
    fun `setting overrides its default`() {
        assertEquals("teh ", replaySteps("""{"typeText":"teh "}""", """"settings":{"autocorrect":false}""").text)
    }

    @Test
    fun `currentLanguage is enabled when enabledLanguages is omitted`() {
        assertEquals("한", replaySteps("""{"typeText":"ㅎㅏㄴ"}""", """"settings":{"currentLanguage":"ko"}""").text)
    }

    @Test
    fun `oneHanded is stored in keyboardState`() {
        val device = createDevice(decodeScenario("""{"settings":{"oneHanded":"left"},"steps":[]}"""))

        assertEquals(OneHandedSide.LEFT, device.readValue(KEYBOARD_STATE_FORMAT).oneHanded)
    }

    @Test
    fun `custom key is in the row`() {
        assertEquals("~/", replaySteps("""{"tap":"custom:home"}""", CUSTOM_KEY).text)
    }

    @Test
    fun `macro is in the row with Premium`() {
        assertEquals("ls -l", replaySteps("""{"tap":"macro:ls"}""", MACRO, PREMIUM).text)
    }

    @Test
    fun `macro step may have empty fields of the other step type`() {
        val macros = """"macros":[{"label":"a","steps":[{"type":"text","text":"a","modifiers":[],"keyCode":null}]}]"""

        assertEquals("a", replaySteps("""{"tap":"macro:a"}""", macros, PREMIUM).text)
    }

    @Test
    fun `macro is locked by default`() {
        assertContains(getReplayError("""{"tap":"macro:ls"}""", MACRO), "no node")
    }

    @Test
    fun `locked device hides custom keys`() {
        assertContains(getReplayError("""{"tap":"custom:home"}""", CUSTOM_KEY, """"isDeviceLocked":true"""), "no node")
    }

    @Test
    fun `profile has the macros of its preset`() {
        val result = replaySteps("""{"tap":"macro:prefix"}""", SSH_EDITOR, TMUX_PROFILE, PREMIUM)

        assertContains(result.events, EditorEvent.KeyDown(30, 0x3000))
    }

    @Test
    fun `profile has the custom keys of the scenario`() {
        assertEquals("~/", replaySteps("""{"tap":"custom:home"}""", SSH_EDITOR, TMUX_PROFILE, CUSTOM_KEY).text)
    }

    @Test
    fun `terminal profile makes a text field raw`() {
        assertEquals("teh ", replaySteps("""{"typeText":"teh "}""", SSH_EDITOR, TMUX_PROFILE).text)
    }
}
