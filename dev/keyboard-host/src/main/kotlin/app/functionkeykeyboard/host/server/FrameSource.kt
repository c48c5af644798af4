package app.functionkeykeyboard.host.server

import app.functionkeykeyboard.core.KeyboardController
import app.functionkeykeyboard.core.platform.KeyboardPlatform
import app.functionkeykeyboard.core.render.NodeRole
import app.functionkeykeyboard.core.testing.TEST_ASSETS

/** A keyboard whose frames the browser paints. */
class FrameSource(platform: KeyboardPlatform) {
    private var isFrameOutdated: Boolean = true
    val controller: KeyboardController = KeyboardController(platform, TEST_ASSETS) { isFrameOutdated = true }

    /** Null when the frame is the same as at the previous call. */
    fun takeChangedFrame(): FrameData? {
        if (!isFrameOutdated) return null
        isFrameOutdated = false
        val frame = controller.getFrame()
        // The emoji grid has thousands of nodes out of view.
        val verticalListIds = frame.nodes.filter { it.role == NodeRole.VERTICAL_LIST }.map { it.id }
        val nodes = frame.nodes.filter { it.isVisible || it.scrollContainerId !in verticalListIds }
        return FrameData(frame.widthDp, frame.heightDp, frame.backgroundColor, frame.commands, nodes)
    }
}
