package app.functionkeykeyboard.host.server

import app.functionkeykeyboard.core.platform.KeyValueStore

/** A copy of the browser's store in [values]. Each write by the core also goes to the browser, which persists it. */
class BrowserStore(
    private val values: KeyValueStore,
    private val getDevice: () -> DeviceState,
    private val sendEvent: (HostEvent) -> Unit,
) : KeyValueStore by values {
    fun applyBrowserValue(key: String, value: String) {
        values.writeBytes(key, value.encodeToByteArray())
        notifyChanged(key)
    }

    override fun writeBytes(key: String, value: ByteArray): Boolean {
        if (!getDevice().isStorageWritable) return false
        sendEvent(HostEvent.Value(key, value.decodeToString()))
        return values.writeBytes(key, value)
    }
}
