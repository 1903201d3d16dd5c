package dialogue

// Shared is the merged files of the directory "shared". It applies in every scene, after the scene's own Content.
type Shared struct {
	Content   `yaml:",inline"`
	Cues      Cues      `yaml:"cues"`
	Frames    []*Frame  `yaml:"frames"`
	Responses Responses `yaml:"responses"`
	Prompts   Prompts   `yaml:"prompts"`
}

// Frame is the learner's relation to a topic, such as liking it or planning it.
type Frame struct {
	ID    string  `yaml:"id"`
	Match Phrases `yaml:"match"`
	// MatchAfter holds the phrases that follow the topic: "... is my favorite".
	MatchAfter Phrases `yaml:"matchAfter"`
	// Say can be empty. The frame then applies only to topics that have their own reaction to it.
	Say          Wording  `yaml:"say"`
	Then         *StepRef `yaml:"then"`
	RejectsTopic bool     `yaml:"rejects"`
	ShowsHobby   bool     `yaml:"hobby"`
}

// Cues are the phrases that the engine itself looks for. The files of shared/cues/ describe each.
type Cues struct {
	Yes                Phrases `yaml:"yes"`
	WeakYes            Phrases `yaml:"weakYes"`
	No                 Phrases `yaml:"no"`
	Unsure             Phrases `yaml:"unsure"`
	NotAnswer          Phrases `yaml:"notAnswer"`
	Question           Phrases `yaml:"question"`
	WeakQuestion       Phrases `yaml:"weakQuestion"`
	RolePlayQuestion   Phrases `yaml:"rolePlayQuestion"`
	OpenQuestion       Phrases `yaml:"openQuestion"`
	UninvertedQuestion Phrases `yaml:"uninvertedQuestion"`
	CompleteQuestion   Phrases `yaml:"completeQuestion"`
	StatedQuestion     Phrases `yaml:"statedQuestion"`
	AmbiguousOpener    Phrases `yaml:"ambiguousOpener"`
	NotQuestion        Phrases `yaml:"notQuestion"`
	Proposal           Phrases `yaml:"proposal"`
	IndirectQuestion   Phrases `yaml:"indirectQuestion"`
	TagQuestion        Phrases `yaml:"tagQuestion"`
	PermissionTag      Phrases `yaml:"permissionTag"`
	ReturnQuestion     Phrases `yaml:"returnQuestion"`
	OpinionQuestion    Phrases `yaml:"opinionQuestion"`
	TasteQuestion      Phrases `yaml:"tasteQuestion"`
	FavoriteQuestion   Phrases `yaml:"favoriteQuestion"`
	Interrogative      Phrases `yaml:"interrogative"`
	LightWord          Phrases `yaml:"lightWord"`
	FirstPerson        Phrases `yaml:"firstPerson"`
	SecondPerson       Phrases `yaml:"secondPerson"`
	ThirdPerson        Phrases `yaml:"thirdPerson"`
	Statement          Phrases `yaml:"statement"`
	Subordinator       Phrases `yaml:"subordinator"`
	Request            Phrases `yaml:"request"`
	Want               Phrases `yaml:"want"`
	Wish               Phrases `yaml:"wish"`
	Replacement        Phrases `yaml:"replacement"`
	SelfCorrection     Phrases `yaml:"selfCorrection"`
	Hedge              Phrases `yaml:"hedge"`
	Substitution       Phrases `yaml:"substitution"`
	Addition           Phrases `yaml:"addition"`
	Removal            Phrases `yaml:"removal"`
	ItemPronoun        Phrases `yaml:"itemPronoun"`
	Quantity           Phrases `yaml:"quantity"`
	Container          Phrases `yaml:"container"`
	OtherPerson        Phrases `yaml:"otherPerson"`
	RuledOut           Phrases `yaml:"ruledOut"`
	Reason             Phrases `yaml:"reason"`
	Repair             Phrases `yaml:"repair"`
	AnswerPrefix       Phrases `yaml:"answerPrefix"`
	FullClause         Phrases `yaml:"fullClause"`
	MemberQuestion     Phrases `yaml:"memberQuestion"`
	NonMember          Phrases `yaml:"nonMember"`
	QuantityQuestion   Phrases `yaml:"quantityQuestion"`
	QuantityAnswer     Phrases `yaml:"quantityAnswer"`
	PolarQuestion      Phrases `yaml:"polarQuestion"`
	Narration          Phrases `yaml:"narration"`
	Object             Phrases `yaml:"object"`
	Adjunct            Phrases `yaml:"adjunct"`
	NounSubject        Phrases `yaml:"nounSubject"`
	Trouble            Phrases `yaml:"trouble"`
	MinorTrouble       Phrases `yaml:"minorTrouble"`
	NotTrouble         Phrases `yaml:"notTrouble"`
	TroubleQuestion    Phrases `yaml:"troubleQuestion"`
	Sympathy           Phrases `yaml:"sympathy"`
	Delight            Phrases `yaml:"delight"`
	Aside              Phrases `yaml:"aside"`
	Contrast           Phrases `yaml:"contrast"`
	Misunderstanding   Phrases `yaml:"misunderstanding"`
	GeneralWord        Phrases `yaml:"generalWord"`
	QuestionInvitation Phrases `yaml:"questionInvitation"`
	Apology            Phrases `yaml:"apology"`
	Consent            Phrases `yaml:"consent"`
	OutOfRole          Phrases `yaml:"outOfRole"`
	IdentityQuestion   Phrases `yaml:"identityQuestion"`
	Leaving            Phrases `yaml:"leaving"`
	NotGoodbye         Phrases `yaml:"notGoodbye"`
	Thanks             Phrases `yaml:"thanks"`
	Farewell           Phrases `yaml:"farewell"`
	Parting            Phrases `yaml:"parting"`
	Goodbye            Phrases `yaml:"goodbye"`
	Situation          Phrases `yaml:"situation"`
	ProposeTopic       Phrases `yaml:"proposeTopic"`
	ChangeTopic        Phrases `yaml:"changeTopic"`
	EndBusiness        Phrases `yaml:"endBusiness"`
	MoveOn             Phrases `yaml:"moveOn"`
	RequestWord        Phrases `yaml:"requestWord"`
	DeclineWords       Phrases `yaml:"declineWords"`
}

// Responses are the lines that the engine itself says. shared/responses.yaml describes each.
type Responses struct {
	Acknowledgement  Wording `yaml:"acknowledgement"`
	Notice           Wording `yaml:"notice"`
	Welcome          Wording `yaml:"welcome"`
	Concession       Wording `yaml:"concession"`
	Sympathy         Wording `yaml:"sympathy"`
	MinorSympathy    Wording `yaml:"minorSympathy"`
	Misunderstanding Wording `yaml:"misunderstanding"`
	Confirmation     Wording `yaml:"confirmation"`
	Replacement      Wording `yaml:"replacement"`
	Removal          Wording `yaml:"removal"`
	Unsure           Wording `yaml:"unsure"`
	UnknownQuestion  Wording `yaml:"unknownQuestion"`
	UnknownRequest   Wording `yaml:"unknownRequest"`
	InRoleAnswer     Wording `yaml:"inRoleAnswer"`
	NotUnderstood    Wording `yaml:"notUnderstood"`
	OtherLanguage    Wording `yaml:"otherLanguage"`
	NotHeard         Wording `yaml:"notHeard"`
	Repeat           Wording `yaml:"repeat"`
	Slower           Wording `yaml:"slower"`
	Lost             Wording `yaml:"lost"`
	SkipStep         Wording `yaml:"skipStep"`
	Suggestion       Wording `yaml:"suggestion"`
	Meaning          Wording `yaml:"meaning"`
	Translation      Wording `yaml:"translation"`
	Example          Wording `yaml:"example"`
	Definition       Wording `yaml:"definition"`
	UnknownTerm      Wording `yaml:"unknownTerm"`
	Silence          Wording `yaml:"silence"`
	TimeLimit        Wording `yaml:"timeLimit"`
	FarewellHint     Wording `yaml:"farewellHint"`
	TopicGreeting    Wording `yaml:"topicGreeting"`
	NoMatchGreeting  Wording `yaml:"noMatchGreeting"`
	AcceptTopic      Wording `yaml:"acceptTopic"`
	ChangeTopic      Wording `yaml:"changeTopic"`
	NewTopic         Wording `yaml:"newTopic"`
	ResumeMission    Wording `yaml:"resumeMission"`
	DeclineWords     Wording `yaml:"declineWords"`
	HiddenTerm       Wording `yaml:"hiddenTerm"`
	ShortAnswers     Wording `yaml:"shortAnswers"`
	PracticeQuestion Wording `yaml:"practiceQuestion"`
	LessonWord       Wording `yaml:"lessonWord"`
	LessonEnd        Wording `yaml:"lessonEnd"`
}

// Prompts are the steps that the engine itself asks. shared/prompts.yaml describes each.
type Prompts struct {
	GoodbyeCheck  *Step   `yaml:"goodbyeCheck"`
	AnythingElse  *Step   `yaml:"anythingElse"`
	Clarification *Step   `yaml:"clarification"`
	ChatCheck     *Step   `yaml:"chatCheck"`
	TellMore      *Step   `yaml:"tellMore"`
	SubjectCheck  *Step   `yaml:"subjectCheck"`
	ChooseTopic   *Step   `yaml:"chooseTopic"`
	UnknownTopic  *Step   `yaml:"unknownTopic"`
	TopicSteps    []*Step `yaml:"topicSteps"`
	Invitations   []*Step `yaml:"invitations"`
	Lessons       []*Step `yaml:"lessons"`
}
