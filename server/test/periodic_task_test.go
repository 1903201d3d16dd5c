package test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/account"
	"dilo.app/server/internal/review"
	"dilo.app/server/test/apitest"
)

type dailyStat struct {
	Reviews, NewLearned, CallMinutes int
}

// runPeriodicTask returns when the task, and every task that it queued, has finished.
func runPeriodicTask(t *testing.T, server *apitest.Server, taskType string) {
	inspector := asynq.NewInspector(asynq.RedisClientOpt{Addr: server.Redis.Addr()})
	defer inspector.Close()
	require.NoError(t, server.App.Queue.Enqueue(t.Context(), taskType, nil))
	server.WaitUntil(func() bool {
		queue, err := inspector.GetQueueInfo("default")
		return err == nil && queue.Size == 0
	})
}

func createExpiringSubscriber(t *testing.T, server *apitest.Server, status api.EntitlementStatus, remainingTime time.Duration) apitest.User {
	user := server.CreateUser()
	user.SetSubscriptionStatus(status)
	require.NoError(t, server.App.DB.Exec("UPDATE purchases SET expires_at = ? WHERE user_id = ?", time.Now().Add(remainingTime), user.ID).Error)
	return user
}

func listDailyStats(t *testing.T, server *apitest.Server, userID uuid.UUID) []dailyStat {
	var stats []dailyStat
	require.NoError(t, server.App.DB.Order("date").Find(&stats, "user_id = ?", userID).Error)
	return stats
}

func TestTrialReminderIsSentOnce(t *testing.T) {
	server := apitest.StartServer(t)
	user := createExpiringSubscriber(t, server, api.EntitlementStatusTrial, 47*time.Hour)

	runInParallel(3, func(int) { runPeriodicTask(t, server, account.CheckTrialsTask) })
	runPeriodicTask(t, server, account.CheckTrialsTask)

	assert.Equal(t, user.Email, server.WaitForMail().Recipient)
	assert.Empty(t, server.Mails)
}

func TestTrialReminderIsOnlyForTrialsInTheirLastTwoDays(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	createExpiringSubscriber(t, server, api.EntitlementStatusTrial, 49*time.Hour)
	createExpiringSubscriber(t, server, api.EntitlementStatusTrial, -time.Hour)
	createExpiringSubscriber(t, server, api.EntitlementStatusActive, time.Hour)

	runPeriodicTask(t, server, account.CheckTrialsTask)

	assert.Empty(t, server.Mails)
}

func TestDailyStatsTotalReviewsAndCallsByLocalDate(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	owner := createDataOwner(server)
	nextDayLog := apitest.BuildLog(owner.word.ID)
	nextDayLog.LocalDate.Time = nextDayLog.LocalDate.AddDate(0, 0, 1)
	owner.PushLogs(apitest.BuildLog(owner.word.ID), nextDayLog)
	require.NoError(t, server.App.DB.Exec("UPDATE calls SET duration_sec = 290, local_date = ?", nextDayLog.LocalDate.Time).Error)

	runPeriodicTask(t, server, review.UpdateDailyStatsTask)

	assert.Equal(t, []dailyStat{{Reviews: 2, NewLearned: 1}, {Reviews: 1, CallMinutes: 10}}, listDailyStats(t, server, owner.ID))
}

func TestDailyStatsDropUndoneReview(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	log := apitest.BuildLog(user.CreateWord().ID)
	user.PushLogs(log)
	runPeriodicTask(t, server, review.UpdateDailyStatsTask)
	log.DeletedAt = &apitest.BaseTime
	user.PushLogs(log)

	runPeriodicTask(t, server, review.UpdateDailyStatsTask)

	assert.Empty(t, listDailyStats(t, server, user.ID))
}

func TestDailyStatsIgnoreWordActions(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	wordID := user.CreateWord().ID
	for _, action := range []api.Mechanic{api.MechanicKnown, api.MechanicPause, api.MechanicResume, api.MechanicReset} {
		log := apitest.BuildLog(wordID)
		log.Mechanic = action
		user.PushLogs(log)
	}
	user.PushLogs(apitest.BuildLog(wordID))

	runPeriodicTask(t, server, review.UpdateDailyStatsTask)

	assert.Equal(t, []dailyStat{{Reviews: 1, NewLearned: 1}}, listDailyStats(t, server, user.ID))
}
