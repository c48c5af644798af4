// The self-test of the adapter check: it must report exactly the lines that end with a "fault" comment.
package seeded

import android.content.Context
import android.view.MotionEvent
import android.view.View
import app.functionkeykeyboard.core.KeyboardController
import app.functionkeykeyboard.core.platform.Display
import app.functionkeykeyboard.core.platform.FeedbackPlayer
import app.functionkeykeyboard.core.platform.KeySound
import app.functionkeykeyboard.core.platform.MissingInterface // fault: unknown import
import app.functionkeykeyboard.core.platform.SystemActions
import app.functionkeykeyboard.core.platform.SystemClipboard

class SeededView(context: Context, private val controller: KeyboardController) : View(context) {
    override fun onTouchEvent(event: MotionEvent): Boolean {
        controller.setDisplay(Display(widthDp = event.x, screenHeightDp = event.y))
        controller.stopInput() // fault: unknown method
        controller.setDisplay(Display(widthDp = event.x)) // fault: missing argument
        controller.finishInput(event.x) // fault: extra argument
        controller.reloadStoredValue(name = "clipboard") // fault: unknown parameter name
        controller.reloadStoredValue(1) // fault: wrong argument type
        controller.renderFrame() // fault: private method
        parseMacroSteps("[]") // fault: core function without an import
        post { controller.getFrame().widthPx } // fault: unknown property in a platform callback
        return event.action == KeyEvent.ACTION_UP // fault: platform class without an import
    }

    fun getDefaultSound(): KeySound = KeySound.CLICK // fault: unknown enum entry

    fun readClipText(clipboard: SystemClipboard): String = clipboard.readClip().text // fault: nullable receiver

    fun getFrameHeight(): Int = controller.getFrame().heightDp // fault: wrong return type

    fun getEffectType(sound: KeySound): Int = when (sound) { // fault: missing branch
        KeySound.STANDARD -> 0
    }
}

class IncompleteSystemActions : SystemActions // fault: missing members

abstract class SeededFeedbackPlayer : FeedbackPlayer {
    override fun playSound(sound: KeySound): Unit = Unit // fault: override with a wrong signature
}
