package httpapi

import (
	"context"

	"dilo.app/server/api"
	"dilo.app/server/internal/legal"
)

// LegalHandler serves the public pages.
type LegalHandler struct {
	ContactEmail string
}

// GetPrivacyPage serves GET /privacy.
func (h LegalHandler) GetPrivacyPage(_ context.Context, request api.GetPrivacyPageRequestObject) (api.GetPrivacyPageResponseObject, error) {
	page, err := legal.RenderPage(legal.Privacy, h.ContactEmail, request.Params.Lang, request.Params.AcceptLanguage)
	return api.GetPrivacyPage200TextHTMLResponse{Body: page}, err
}

// GetTermsPage serves GET /terms.
func (h LegalHandler) GetTermsPage(_ context.Context, request api.GetTermsPageRequestObject) (api.GetTermsPageResponseObject, error) {
	page, err := legal.RenderPage(legal.Terms, h.ContactEmail, request.Params.Lang, request.Params.AcceptLanguage)
	return api.GetTermsPage200TextHTMLResponse{Body: page}, err
}

// GetDeletionPage serves GET /delete-account.
func (h LegalHandler) GetDeletionPage(_ context.Context, request api.GetDeletionPageRequestObject) (api.GetDeletionPageResponseObject, error) {
	page, err := legal.RenderPage(legal.AccountDeletion, h.ContactEmail, request.Params.Lang, request.Params.AcceptLanguage)
	return api.GetDeletionPage200TextHTMLResponse{Body: page}, err
}
