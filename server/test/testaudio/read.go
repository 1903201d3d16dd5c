package testaudio

import (
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"

	"github.com/go-audio/wav"
	"github.com/mewkiz/flac"
)

// ClipSampleRate is the sample rate of every clip.
const ClipSampleRate = 16000

// ReadClip returns the PCM of a 16 kHz, 16-bit mono WAV or FLAC file.
func ReadClip(path string) ([]byte, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()

	decodeFile := decodeWAV
	if filepath.Ext(path) == ".flac" {
		decodeFile = decodeFLAC
	}
	samples, err := decodeFile(file)
	if err != nil {
		return nil, fmt.Errorf("decode %s: %w", path, err)
	}
	return generatePCM(len(samples), func(index int) float64 { return float64(samples[index]) }), nil
}

func decodeWAV(file *os.File) ([]int, error) {
	buffer, err := wav.NewDecoder(file).FullPCMBuffer()
	if err != nil {
		return nil, err
	}
	return buffer.Data, checkFormat(buffer.Format.SampleRate, buffer.SourceBitDepth, buffer.Format.NumChannels)
}

func decodeFLAC(file *os.File) ([]int, error) {
	stream, err := flac.New(file)
	if err != nil {
		return nil, err
	}
	var samples []int
	for {
		frame, err := stream.ParseNext()
		if errors.Is(err, io.EOF) {
			return samples, checkFormat(int(stream.Info.SampleRate), int(stream.Info.BitsPerSample), int(stream.Info.NChannels))
		}
		if err != nil {
			return nil, err
		}
		for _, sample := range frame.Subframes[0].Samples {
			samples = append(samples, int(sample))
		}
	}
}

func checkFormat(sampleRate, bitDepth, channelCount int) error {
	if sampleRate != ClipSampleRate || bitDepth != 16 || channelCount != 1 {
		return fmt.Errorf("format is %d Hz, %d bits, %d channels; expected %d Hz, 16 bits, 1 channel",
			sampleRate, bitDepth, channelCount, ClipSampleRate)
	}
	return nil
}
