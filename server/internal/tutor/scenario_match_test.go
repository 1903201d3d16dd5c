package tutor_test

import (
	"cmp"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestMatchScenario(t *testing.T) {
	builtin := createBuiltin(t)
	for text, expected := range map[string]string{
		"ordering a latte at starbucks":                    "cafe",
		"cenar en un restaurante con amigos":               "cafe",
		"I'm returning shoes that don't fit":               "shop",
		"checking in at a hotel after a long flight":       "hotel",
		"perdí mi maleta en el aeropuerto":                 "airport",
		"buying a train ticket":                            "directions",
		"job interview for a nurse position at a hospital": "interview",
		"I have a sore throat and see a doctor":            "doctor",
		"llamar al casero porque no hay agua":              "renting",
		"making new friends at a party":                    "meeting",
		"my favourite TV show, Doctor Who":                 "television",
		"buying a SIM card in a shop":                      "At the phone shop",
		"abrir una cuenta en el banco":                     "At the bank",
		"job interview at a bank":                          "interview",
		"arguing with a driver who hit my car":             "",
		"negotiating a treaty with the elves":              "",
		"":                                                 "",
	} {
		match := builtin.MatchScenario(text)

		assert.Equal(t, expected, cmp.Or(match.Topic.English, string(match.Scenario)), text)
	}
}

func TestMatchScenarioSelectsTheMission(t *testing.T) {
	match := createBuiltin(t).MatchScenario("the waiter brought the wrong drink")

	assert.Equal(t, "cafe.wrong_order", match.MissionID)
}

func TestEachRolePlayMatchesItsTitle(t *testing.T) {
	builtin := createBuiltin(t)
	for _, rolePlay := range loadScript(t).Scenes["role_plays"].Missions {
		for _, title := range []string{rolePlay.Title.English, rolePlay.Title.Spanish} {
			assert.Equal(t, rolePlay.Situation, builtin.MatchScenario(title).Situation, title)
		}
	}
}
