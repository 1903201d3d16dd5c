// Command converse holds typed conversations with the built-in tutor. It reads one turn from each line of
// standard input. "/hint" says the current hint, and a line of flags starts a new call.
package main

import (
	"bufio"
	"cmp"
	"errors"
	"flag"
	"fmt"
	"io"
	"log"
	"os"
	"regexp"
	"strings"

	"dilo.app/server/dev/textcall"
)

var argumentPattern = regexp.MustCompile(`"([^"]*)"|'([^']*)'|(\S+)`)

type conversation struct {
	options textcall.Options
	isQuiet bool
	// call is nil until the first turn.
	call *textcall.Call
}

func main() {
	if err := runConversations(os.Args[1:], os.Stdin); err != nil {
		log.Fatal(err)
	}
}

func runConversations(arguments []string, input io.Reader) error {
	current, err := parseFlags(arguments)
	lines := bufio.NewScanner(input)
	for err == nil && lines.Scan() {
		switch line := strings.TrimSpace(lines.Text()); {
		case strings.HasPrefix(line, "-"):
			fmt.Println("\n" + line)
			if current, err = parseFlags(append(arguments, splitArguments(line)...)); err == nil {
				err = current.startCall()
			}
		case line != "":
			err = current.sayTurn(line)
		}
	}
	if err != nil {
		return err
	}
	return errors.Join(current.startCall(), lines.Err())
}

func splitArguments(line string) []string {
	var arguments []string
	for _, match := range argumentPattern.FindAllStringSubmatch(line, -1) {
		arguments = append(arguments, cmp.Or(match[1], match[2], match[3]))
	}
	return arguments
}

func parseFlags(arguments []string) (*conversation, error) {
	c := &conversation{}
	flags := flag.NewFlagSet("converse", flag.ContinueOnError)
	flags.StringVar(&c.options.Scenario, "scenario", "", "scenario key; default free_talk")
	flags.StringVar(&c.options.Mission, "mission", "", "mission ID, such as cafe.wrong_order")
	flags.StringVar(&c.options.Custom, "custom", "", "text of a custom scenario")
	flags.StringVar(&c.options.Language, "language", "", "en or es; default en")
	flags.StringVar(&c.options.Level, "level", "", "A1 to C2; default A2")
	flags.IntVar(&c.options.Variation, "variation", 0, "number of earlier calls in the scenario")
	flags.BoolVar(&c.isQuiet, "quiet", false, "omit hints")
	flags.Func("words", "comma-separated suggested terms", func(value string) error {
		c.options.Words = strings.Split(value, ",")
		return nil
	})
	return c, flags.Parse(arguments)
}

// startCall does nothing when the call has started.
func (c *conversation) startCall() (err error) {
	if c.call == nil {
		if c.call, err = textcall.Start(c.options); err == nil {
			c.printExchange()
		}
	}
	return err
}

func (c *conversation) sayTurn(text string) error {
	if err := c.startCall(); err != nil {
		return err
	}
	if hints := c.call.Last.Hints; text == "/hint" && len(hints) > 0 {
		text = hints[0]
	}
	fmt.Println("> " + text)
	if _, err := c.call.Say(text); err != nil {
		fmt.Println("  " + err.Error())
	} else {
		c.printExchange()
	}
	return nil
}

func (c *conversation) printExchange() {
	exchange := c.call.Last
	printValues := func(label string, values ...string) {
		if text := strings.Join(values, " / "); text != "" {
			fmt.Printf("      [%s: %s]\n", label, text)
		}
	}
	printValues("used", exchange.UsedTerms...)
	printValues("goal", exchange.GoalIDs...)
	fmt.Println("Luna: " + exchange.Text)
	printValues("prompts", exchange.PromptedTerm)
	if !c.isQuiet {
		printValues("hint", exchange.Hints...)
	}
}
