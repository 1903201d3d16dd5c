package test

import (
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/test/apitest"
)

// publicOperations is written out so that a route cannot become public through openapi.yaml alone.
// A stream authenticates in its first frame, which its own tests cover.
var publicOperations = []string{
	"getHealth", "signUp", "signIn", "requestPasswordReset", "confirmPasswordReset", "streamCall", "streamSpeaking",
	"receiveAppStoreNotification", "getPrivacyPage", "getTermsPage", "getDeletionPage",
}

type contractRoute struct {
	operationID, method, path string
}

func listPrivateRoutes(t *testing.T) []contractRoute {
	specification, err := openapi3.NewLoader().LoadFromData(api.Specification)
	require.NoError(t, err)
	var routes []contractRoute
	for path, pathItem := range specification.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if !slices.Contains(publicOperations, operation.OperationID) {
				routes = append(routes, contractRoute{operation.OperationID, method, path})
			}
		}
	}
	require.NotEmpty(t, routes)
	return routes
}

// dataOwner is a subscriber with a row of every kind, a finished call and an unfinished one.
type dataOwner struct {
	apitest.User
	collection api.Collection
	word       api.Word
	enrollment api.Enrollment
	state      api.ReviewState
	log        api.ReviewLog
	callID     uuid.UUID
}

const ownerScenario = "a private scenario"

func createDataOwner(server *apitest.Server) dataOwner {
	owner := dataOwner{User: server.CreateSubscriber(), enrollment: server.BuildEnrollment(0)}
	owner.collection = apitest.BuildCollection()
	owner.collection.Title = "A private title"
	owner.word = apitest.BuildWord(owner.collection.ID)
	owner.state, owner.log = apitest.BuildState(owner.word.ID), apitest.BuildLog(owner.word.ID)
	owner.PushCollections(owner.collection)
	owner.PushWords(owner.word)
	owner.PushEnrollments(owner.enrollment)
	owner.PushStates(owner.state)
	owner.PushLogs(owner.log)
	// The second call replaces, and thereby finishes, the first.
	for range 2 {
		owner.callID = apitest.Decode[api.Call](owner.Post("/calls", owner.buildCallRequest(ownerScenario)), http.StatusCreated).ID
	}
	return owner
}

func (o dataOwner) buildCallRequest(scenario string) api.CallRequest {
	return api.CallRequest{
		Scenario: api.ScenarioCustom, CustomScenario: &scenario, LengthMinutes: 5,
		InputMode: api.InputModeText, SuggestedWordIds: []uuid.UUID{o.word.ID},
	}
}

func (o dataOwner) readAllData() []string {
	responses := []apitest.Response{o.Post("/reviews/sync", strings.NewReader(`{"states":[],"logs":[]}`))}
	for _, path := range []string{"/me", "/entitlement", "/collections", "/words", "/enrollments", "/calls", "/calls/" + o.callID.String()} {
		responses = append(responses, o.Get(path))
	}
	var bodies []string
	for _, response := range responses {
		response.RequireStatus(http.StatusOK)
		bodies = append(bodies, regexp.MustCompile(`"serverTime":"[^"]+"`).ReplaceAllString(string(response.Body), ""))
	}
	return bodies
}

type foreignRequest struct {
	query          string
	body           any
	expectedStatus int
}

// buildForeignRequests returns, by operation, a valid request that would change the owner's rows if the owner sent it.
func (o dataOwner) buildForeignRequests() map[string]foreignRequest {
	laterTime := apitest.BaseTime.Add(time.Hour)
	o.collection.DeletedAt, o.word.DeletedAt, o.log.DeletedAt = &laterTime, &laterTime, &laterTime
	o.enrollment.UpdatedAt, o.state.UpdatedAt = laterTime, laterTime
	reviews := api.ReviewBatch{States: []api.ReviewState{o.state}, Logs: []api.ReviewLog{o.log}}
	return map[string]foreignRequest{
		"refreshSession":         {"", nil, http.StatusOK},
		"signOut":                {"", nil, http.StatusNoContent},
		"getUser":                {"", nil, http.StatusOK},
		"updateUser":             {"", map[string]any{"id": o.ID, "level": "C2"}, http.StatusOK},
		"deleteUser":             {"", nil, http.StatusNoContent},
		"getEntitlement":         {"", nil, http.StatusOK},
		"submitPurchase":         {"", api.Purchase{Store: api.StoreDev, Receipt: "expired"}, http.StatusOK},
		"listBuiltinCollections": {"?nativeLang=en", nil, http.StatusOK},
		"listEnrollments":        {"", nil, http.StatusOK},
		"saveEnrollments":        {"", api.EnrollmentBatch{Enrollments: []api.Enrollment{o.enrollment}}, http.StatusOK},
		"listCollections":        {"", nil, http.StatusOK},
		"saveCollections":        {"", api.CollectionBatch{Collections: []api.Collection{o.collection}}, http.StatusOK},
		"listWords":              {"", nil, http.StatusOK},
		"saveWords":              {"", api.WordBatch{Words: []api.Word{o.word}}, http.StatusOK},
		"syncReviews":            {"", reviews, http.StatusOK},
		"listReviewLogs":         {"", nil, http.StatusOK},
		"getSyncStatus":          {"", nil, http.StatusOK},
		"lookUpTerm":             {"?term=leche&lang=es&to=en", nil, http.StatusOK},
		"getAudio":               {"?text=leche&lang=es", nil, http.StatusOK},
		"getSpeakingSupport":     {"?term=%3F&lang=es", nil, http.StatusOK},
		"listCalls":              {"", nil, http.StatusOK},
		"createCall":             {"", o.buildCallRequest("another scenario"), http.StatusCreated},
		"listFacts":              {"", nil, http.StatusOK},
		"deleteFacts":            {"", nil, http.StatusNoContent},
		"listScenes":             {"", nil, http.StatusOK},
		"matchScenario":          {"", api.ScenarioMatchRequest{CustomScenario: "a hotel"}, http.StatusOK},
		"getWordMeaning":         {"?offset=0&turnId=" + uuid.NewString(), nil, http.StatusNotFound},
		"getCall":                {"", nil, http.StatusNotFound},
		"endCall":                {"", nil, http.StatusNotFound},
	}
}

func TestEveryPrivateRouteRefusesMissingToken(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	for _, route := range listPrivateRoutes(t) {
		response := server.Send(route.method, strings.ReplaceAll(route.path, "{id}", uuid.NewString()), nil)

		assert.Equal(t, http.StatusUnauthorized, response.Status, route.operationID)
	}
}

func TestNoRouteShowsOrChangesDataOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	for _, route := range listPrivateRoutes(t) {
		owner := createDataOwner(server)
		expectedData := owner.readAllData()
		request, isListed := owner.buildForeignRequests()[route.operationID]
		require.True(t, isListed, "buildForeignRequests lacks %s", route.operationID)
		path := strings.ReplaceAll(route.path, "{id}", owner.callID.String()) + request.query

		response := server.CreateSubscriber().Send(route.method, path, request.body)

		assert.Equal(t, request.expectedStatus, response.Status, route.operationID)
		// Every synced row of the owner contains BaseTime.
		for _, privateText := range []string{
			owner.ID.String(), owner.Email, owner.collection.Title, owner.word.Term, ownerScenario, apitest.BaseTime.Format(time.RFC3339),
		} {
			assert.NotContains(t, string(response.Body), privateText, route.operationID)
		}
		assert.Equal(t, expectedData, owner.readAllData(), route.operationID)
	}
}
