package app.functionkeykeyboard.host.server

import app.functionkeykeyboard.core.render.Font
import app.functionkeykeyboard.core.render.TextStyle
import kotlin.test.Test
import kotlin.test.assertEquals

class AwtTextMeasurerTest {
    private val measurer = AwtTextMeasurer()

    @Test
    fun `measures the advances of the font file`() = assertWidth(24f, "Ctrl", Font.MONO)

    @Test
    fun `gives a Hangul syllable one em`() = assertWidth(20f, "한글", Font.SANS)

    @Test
    fun `gives a Thai combining mark no width`() = assertWidth(6f, "ที่", Font.SANS)

    @Test
    fun `gives an emoji sequence the width of one glyph`() = assertWidth(12.45f, "👨‍👩‍👧", Font.SANS)

    private fun assertWidth(expectedDp: Float, text: String, font: Font) {
        assertEquals(expectedDp, measurer.measureWidth(text, TextStyle(font, size = 10f)), absoluteTolerance = 0.01f)
    }
}
