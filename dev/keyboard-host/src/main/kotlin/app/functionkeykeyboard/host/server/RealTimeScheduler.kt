package app.functionkeykeyboard.host.server

import app.functionkeykeyboard.core.platform.BackgroundQueue
import app.functionkeykeyboard.core.platform.Cancellable
import app.functionkeykeyboard.core.platform.Scheduler
import java.util.concurrent.ScheduledExecutorService
import java.util.concurrent.ScheduledThreadPoolExecutor
import java.util.concurrent.ThreadPoolExecutor.DiscardPolicy
import java.util.concurrent.TimeUnit
import java.util.concurrent.atomic.AtomicInteger

/** Runs every task, including background tasks, on one thread. [onIdle] runs there when no posted task remains. */
class RealTimeScheduler(private val onIdle: () -> Unit, private val onFailure: (Throwable) -> Unit) : Scheduler {
    private val executor: ScheduledExecutorService = ScheduledThreadPoolExecutor(1, DiscardPolicy())
    private val postedTaskCount: AtomicInteger = AtomicInteger()

    override fun getUptimeMs(): Long = TimeUnit.NANOSECONDS.toMillis(System.nanoTime())

    override fun getEpochMs(): Long = System.currentTimeMillis()

    override fun scheduleTask(delayMs: Long, task: () -> Unit): Cancellable {
        val future = executor.schedule({ runTask(task) }, delayMs, TimeUnit.MILLISECONDS)
        return Cancellable { future.cancel(false) }
    }

    override fun postTask(task: () -> Unit) {
        postedTaskCount.incrementAndGet()
        executor.execute {
            postedTaskCount.decrementAndGet()
            runTask(task)
        }
    }

    override fun <T> runBackgroundTask(queue: BackgroundQueue, task: () -> T, onResult: (T) -> Unit): Unit =
        postTask { onResult(task()) }

    fun shutDown() {
        executor.shutdownNow()
    }

    private fun runTask(task: () -> Unit) {
        runCatching {
            task()
            if (postedTaskCount.get() == 0) onIdle()
        }.onFailure(onFailure)
    }
}
