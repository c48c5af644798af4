package app.functionkeykeyboard.host.server

import app.functionkeykeyboard.core.platform.TextMeasurer
import app.functionkeykeyboard.core.render.Font
import app.functionkeykeyboard.core.render.TextStyle
import java.awt.font.FontRenderContext
import java.awt.font.TextAttribute
import java.io.File
import java.awt.Font as AwtFont

private const val EM_SIZE: Float = 1000f
private const val ROBOTO_DIRECTORY: String = "node_modules/@expo-google-fonts/roboto"
private val GRAPHEME: Regex = Regex("""\X""")
private val EMOJI_CODE_POINT: Regex = Regex("""[\x{1F000}-\x{1FAFF}\uFE0F]""")
private val FULL_WIDTH_CODE_POINT: Regex =
    Regex("""[\p{IsHangul}\u2500-\u257F\u2E80-\u9FFF\uFE30-\uFE4F\uFF01-\uFF60]""")

/** Measures with the font files that the browser draws with, and estimates the glyphs that those files lack. */
class AwtTextMeasurer : TextMeasurer {
    private val renderContext: FontRenderContext = FontRenderContext(null, true, true)
    private val awtFonts: Map<Font, AwtFont?> = Font.entries.associateWith { getFontFile(it)?.let(::loadFont) }

    override fun measureWidth(text: String, style: TextStyle): Float {
        val awtFont = awtFonts[style.font]
        val (supportedGraphemes, missingGraphemes) =
            GRAPHEME.findAll(text).map { it.value }.partition { awtFont?.canDisplayUpTo(it) == -1 }
        val measuredWidth = awtFont?.getStringBounds(supportedGraphemes.joinToString(""), renderContext)?.width ?: 0.0
        val widthEm = measuredWidth / EM_SIZE + missingGraphemes.sumOf { estimateWidthEm(it, style.font) }
        return widthEm.toFloat() * style.size
    }

    private fun estimateWidthEm(grapheme: String, font: Font): Double = when {
        font == Font.EMOJI || EMOJI_CODE_POINT in grapheme -> 1.245
        FULL_WIDTH_CODE_POINT in grapheme -> 1.0
        else -> 0.6
    }

    /** Null for the bitmap emoji font, whose glyphs all have one width. */
    private fun getFontFile(font: Font): File? = when (font) {
        Font.SANS -> File(ROBOTO_DIRECTORY, "400Regular/Roboto_400Regular.ttf")
        Font.SANS_MEDIUM -> File(ROBOTO_DIRECTORY, "500Medium/Roboto_500Medium.ttf")
        Font.SANS_BOLD -> File(ROBOTO_DIRECTORY, "700Bold/Roboto_700Bold.ttf")
        Font.MONO, Font.MONO_BOLD -> File("modules/keyboard/assets/${font.assetPath}")
        Font.EMOJI -> null
    }

    private fun loadFont(file: File): AwtFont = AwtFont.createFont(AwtFont.TRUETYPE_FONT, file)
        .deriveFont(mapOf(TextAttribute.SIZE to EM_SIZE, TextAttribute.KERNING to TextAttribute.KERNING_ON))
}
