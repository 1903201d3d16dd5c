package dialogue

// Scene is the dialogue of one scenario.
type Scene struct {
	// Theme is the content theme that supplies new words and the keys of WordPrompts.
	Theme string `yaml:"theme"`
	// Keywords select the scene for a custom scenario.
	Keywords  Phrases `yaml:"keywords"`
	Greetings []Line  `yaml:"greetings"`
	Farewells []Line  `yaml:"farewells"`
	// AboutTutor answers "And you?" during the opening.
	AboutTutor Line `yaml:"aboutTutor"`
	// SmallTalkLead introduces the shared small talk when the scene runs out.
	SmallTalkLead Line `yaml:"smallTalkLead"`
	// LessonLead introduces one of WordPrompts in the vocabulary lesson.
	LessonLead Line `yaml:"lessonLead"`
	// Remember names the slots whose values are kept for the whole call.
	Remember []string `yaml:"remember"`
	// Confirmations repeat newly remembered values. The first line that applies is used.
	Confirmations []Line          `yaml:"confirmations"`
	Opening       []Step          `yaml:"opening"`
	Complications []Episode       `yaml:"complications"`
	Topics        []Episode       `yaml:"topics"`
	Answers       []Answer        `yaml:"answers"`
	WordPrompts   map[string]Step `yaml:"wordPrompts"`
	// FallbackAnswers respond in role to a question that no answer matches.
	FallbackAnswers []Line `yaml:"fallbackAnswers"`
}

// Episode is a sequence of steps on one subject.
type Episode struct {
	// Theme is the content theme that supplies new words. It defaults to the theme of the scene.
	Theme string `yaml:"theme"`
	// Keywords move a small talk episode to the front for a custom scenario.
	Keywords Phrases `yaml:"keywords"`
	// AboutTutor answers "And you?" during the episode.
	AboutTutor Line   `yaml:"aboutTutor"`
	Steps      []Step `yaml:"steps"`
}

// Step is one question with the reactions to its answer.
type Step struct {
	// Lead precedes the question, if its placeholders have remembered values.
	Lead Line `yaml:"lead"`
	// Ask has no entry for a band that skips the step.
	Ask  Variants `yaml:"ask"`
	Hint Variants `yaml:"hint"`

	// SkipIf names slots. A remembered value in any of them skips the step.
	SkipIf []string `yaml:"skipIf"`
	// SkipAfterNo skips the step when the learner answered no to the previous step.
	SkipAfterNo bool `yaml:"skipAfterNo"`
	// Replaces names a remembered slot that the answer overwrites.
	Replaces string `yaml:"replaces"`

	// The first reaction that applies is used. Echo applies when the answer mentions its slot.
	Echo      Line `yaml:"echo"`
	IfYes     Line `yaml:"ifYes"`
	IfNo      Line `yaml:"ifNo"`
	Otherwise Line `yaml:"otherwise"`
}

// Answer is the reply to a question that learners often ask.
type Answer struct {
	Match Phrases `yaml:"match"`
	Say   Line    `yaml:"say"`
}
