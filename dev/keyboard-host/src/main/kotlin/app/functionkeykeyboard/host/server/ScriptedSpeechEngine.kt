package app.functionkeykeyboard.host.server

import app.functionkeykeyboard.core.platform.Cancellable
import app.functionkeykeyboard.core.platform.Scheduler
import app.functionkeykeyboard.core.platform.SpeechEngine
import app.functionkeykeyboard.core.platform.SpeechListener

private const val TRANSCRIPT: String = "Restart the staging server after the backup finishes"
private const val LEVEL_INTERVAL_MS: Long = 90
private val WORD_LEVELS_DB: List<Float> = listOf(2f, 9f, 6f, 0f)
private const val ERROR_AUDIO: Int = 3
private const val ERROR_SPEECH_TIMEOUT: Int = 6

/** Reports one fixed sentence word by word, or the failure that the device state selects. */
class ScriptedSpeechEngine(private val scheduler: Scheduler, private val getDevice: () -> DeviceState) : SpeechEngine {
    override fun isAvailable(): Boolean = getDevice().speechOutcome != SpeechOutcome.UNAVAILABLE

    override fun hasMicrophonePermission(): Boolean = getDevice().microphonePermission == "granted"

    override fun startListening(languageTag: String, listener: SpeechListener): Cancellable {
        val silence = List(size = 12) { { listener.onLevelChanged(-2f) } }
        val reports = when (getDevice().speechOutcome) {
            SpeechOutcome.TRANSCRIPT -> createWordReports(listener) + { listener.onFinalTranscript(TRANSCRIPT) }
            SpeechOutcome.NO_SPEECH -> silence + { listener.onError(ERROR_SPEECH_TIMEOUT) }
            SpeechOutcome.ERROR, SpeechOutcome.UNAVAILABLE -> silence + { listener.onError(ERROR_AUDIO) }
        }
        val timers = reports.mapIndexed { index, report -> scheduler.scheduleTask(index * LEVEL_INTERVAL_MS, report) }
        return Cancellable { timers.forEach(Cancellable::cancel) }
    }

    private fun createWordReports(listener: SpeechListener): List<() -> Unit> =
        TRANSCRIPT.split(" ").runningReduce { text, word -> "$text $word" }.flatMap { partialText ->
            WORD_LEVELS_DB.map { rmsDb -> { listener.onLevelChanged(rmsDb) } } +
                { listener.onPartialTranscript(partialText) }
        }
}
