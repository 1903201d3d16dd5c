package test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/dev/standin/playstore"
	"dilo.app/server/internal/billing"
)

func (f googleFixture) setTimeSinceCheck(t *testing.T, elapsedTime time.Duration) {
	require.NoError(t, f.server.App.DB.Exec("UPDATE purchases SET checked_at = ?", time.Now().Add(-elapsedTime)).Error)
}

func TestGoogleRecheckFollowsStore(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		storedEndDay   int
		elapsedTime    time.Duration
		current        playstore.Subscription
		expectedStatus api.EntitlementStatus
		expectedEndDay int
	}{
		"renewal":               {0, 11 * time.Minute, createPlaySubscription("ACTIVE", 30), "active", 30},
		"grace period":          {0, 11 * time.Minute, createPlaySubscription("IN_GRACE_PERIOD", 7), "active", 7},
		"refund":                {355, 7 * time.Hour, createPlaySubscription("EXPIRED", -1), "expired", -1},
		"recovery from a hold":  {-20, 7 * time.Hour, createPlaySubscription("ACTIVE", 30), "active", 30},
		"not before 6 hours":    {355, 5 * time.Hour, createPlaySubscription("EXPIRED", -1), "active", 355},
		"not long after expiry": {-101, 7 * time.Hour, createPlaySubscription("ACTIVE", 30), "expired", -101},
	} {
		t.Run(name, func(t *testing.T) {
			fixture := createGoogleFixture(t)
			fixture.recordSubscription("token", createPlaySubscription("ACTIVE", testCase.storedEndDay))
			fixture.play.SetSubscription("token", testCase.current)
			fixture.setTimeSinceCheck(t, testCase.elapsedTime)

			runPeriodicTask(t, fixture.server, billing.RecheckPurchasesTask)

			requireEntitlement(t, fixture.user.Get("/entitlement"), testCase.expectedStatus, getTimeAtDay(testCase.expectedEndDay))
		})
	}
}

func TestGoogleRecheckContinuesAfterInvalidToken(t *testing.T) {
	t.Parallel()
	fixture := createGoogleFixture(t)
	fixture.recordSubscription("invalid-token", createPlaySubscription("EXPIRED", -70))
	fixture.recordSubscription("token", createPlaySubscription("ACTIVE", 0))
	fixture.play.SetSubscription("invalid-token", playstore.Subscription{})
	fixture.play.SetSubscription("token", createPlaySubscription("ACTIVE", 30))
	fixture.setTimeSinceCheck(t, 7*time.Hour)

	runPeriodicTask(t, fixture.server, billing.RecheckPurchasesTask)

	requireEntitlement(t, fixture.user.Get("/entitlement"), "active", getTimeAtDay(30))
}

func TestGoogleRecheckKeepsEntitlementDuringOutage(t *testing.T) {
	t.Parallel()
	fixture := createGoogleFixture(t)
	fixture.recordSubscription("token", createPlaySubscription("ACTIVE", 20))
	fixture.play.SetErrorStatus(http.MethodGet, http.StatusInternalServerError)
	fixture.setTimeSinceCheck(t, 7*time.Hour)

	require.NoError(t, fixture.server.App.Queue.Enqueue(t.Context(), billing.RecheckPurchasesTask, nil))
	fixture.server.WaitUntil(func() bool { return strings.Contains(fixture.server.Logs.String(), "recheck Google purchase") })

	requireEntitlement(t, fixture.user.Get("/entitlement"), "active", getTimeAtDay(20))
}
