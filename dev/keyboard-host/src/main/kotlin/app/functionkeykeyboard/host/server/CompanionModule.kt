package app.functionkeykeyboard.host.server

import app.functionkeykeyboard.core.CompanionApi
import app.functionkeykeyboard.core.billing.PurchaseCallback
import app.functionkeykeyboard.core.platform.KeyboardPlatform
import app.functionkeykeyboard.core.testing.FakeBillingGateway
import app.functionkeykeyboard.core.testing.FakePurchaseOutcome

/** Stands in for the Expo module: it forwards the app's calls to a [CompanionApi] that has the fake app store. */
class CompanionModule(platform: KeyboardPlatform, device: DeviceState) {
    private val billing: FakeBillingGateway = FakeBillingGateway(platform.scheduler)
    private val api: CompanionApi =
        CompanionApi(platform.store, platform.scheduler, platform.assets, billing, billing.licenseKey)

    init {
        configureBilling(device)
    }

    fun configureBilling(device: DeviceState) {
        billing.isStoreAvailable = device.billingOutcome != BillingOutcome.UNAVAILABLE
        if (billing.isStoreAvailable) billing.purchaseOutcome = FakePurchaseOutcome.valueOf(device.billingOutcome.name)
        billing.ownedPurchase = if (device.isPremiumOwned) billing.createPurchase() else null
    }

    fun callFunction(functionName: String, parameters: List<String>, respond: Responder) {
        val onStored = { result: Result<Unit> -> respond(result.map { null }) }
        val onPurchaseResult: PurchaseCallback = { result -> respond(result.map { it.id }) }
        when (functionName) {
            "setClipPinned" -> api.setClipPinned(parameters[0], parameters[1].toBoolean()) { result ->
                respond(result.map { it.id })
            }

            "deleteClip" -> api.deleteClip(parameters[0], onStored)

            "clearUnpinnedClips" -> api.clearUnpinnedClips(onStored)

            "deleteLearnedWord" -> api.deleteLearnedWord(parameters[0], onStored)

            "clearLearnedWords" -> api.clearLearnedWords(onStored)

            "setOneHandedSide" -> api.setOneHandedSide(parameters[0], onStored)

            "getPremiumProduct" -> api.getPremiumProduct { formattedPrice -> respond(Result.success(formattedPrice)) }

            "purchasePremium" -> api.purchasePremium(onPurchaseResult)

            "restorePurchases" -> api.restorePurchases(onPurchaseResult)

            else -> error("functionName must name a function of CompanionApi, got $functionName")
        }
    }
}
