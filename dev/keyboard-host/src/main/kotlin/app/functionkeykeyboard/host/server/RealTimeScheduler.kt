package app.functionkeykeyboard.host.server

import app.functionkeykeyboard.core.platform.BackgroundQueue
import app.functionkeykeyboard.core.platform.Cancellable
import app.functionkeykeyboard.core.platform.Scheduler
import java.util.concurrent.Executors
import java.util.concurrent.ScheduledExecutorService
import java.util.concurrent.TimeUnit
import java.util.concurrent.atomic.AtomicInteger

// All connections share the parsed assets, which the core expects to use from one thread per process.
private val EXECUTOR: ScheduledExecutorService = Executors.newSingleThreadScheduledExecutor()

/** Runs every task, including background tasks, on one thread. [onIdle] runs there when no posted task remains. */
class RealTimeScheduler(private val onIdle: () -> Unit, private val onFailure: (Throwable) -> Unit) : Scheduler {
    private val postedTaskCount: AtomicInteger = AtomicInteger()

    @Volatile
    private var isShutDown: Boolean = false

    override fun getUptimeMs(): Long = TimeUnit.NANOSECONDS.toMillis(System.nanoTime())

    override fun getEpochMs(): Long = System.currentTimeMillis()

    override fun scheduleTask(delayMs: Long, task: () -> Unit): Cancellable {
        val future = EXECUTOR.schedule({ runTask(task) }, delayMs, TimeUnit.MILLISECONDS)
        return Cancellable { future.cancel(false) }
    }

    override fun postTask(task: () -> Unit) {
        postedTaskCount.incrementAndGet()
        EXECUTOR.execute {
            postedTaskCount.decrementAndGet()
            runTask(task)
        }
    }

    override fun <T> runBackgroundTask(queue: BackgroundQueue, task: () -> T, onResult: (T) -> Unit): Unit =
        postTask { onResult(task()) }

    fun shutDown() {
        isShutDown = true
    }

    private fun runTask(task: () -> Unit) {
        if (isShutDown) return
        runCatching {
            task()
            if (postedTaskCount.get() == 0) onIdle()
        }.onFailure(onFailure)
    }
}
