package billing

// The limits of a user without a subscription.
const (
	FreeOwnWordCount = 3
	TrialCallMinutes = 3
)
