package app.functionkeykeyboard.host.server

import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

@Serializable
enum class BillingOutcome {
    @SerialName("purchased")
    PURCHASED,

    @SerialName("pending")
    PENDING,

    @SerialName("cancelled")
    CANCELLED,

    @SerialName("badSignature")
    BAD_SIGNATURE,

    @SerialName("unavailable")
    UNAVAILABLE,
}

@Serializable
enum class SpeechOutcome {
    @SerialName("transcript")
    TRANSCRIPT,

    @SerialName("noSpeech")
    NO_SPEECH,

    @SerialName("error")
    ERROR,

    @SerialName("unavailable")
    UNAVAILABLE,
}

/** The fields of dev/device/DeviceState.ts that the host reads. */
@Serializable
data class DeviceState(
    val isDeviceLocked: Boolean,
    val packageName: String,
    val microphonePermission: String,
    val speechOutcome: SpeechOutcome,
    val billingOutcome: BillingOutcome,
    val isPremiumOwned: Boolean,
    val isStorageWritable: Boolean,
)
