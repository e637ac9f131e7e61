from enum import StrEnum

from stoopside.schemas import ApiModel


class LegalSlug(StrEnum):
    COMMUNITY_RULES = "community-rules"
    PRIVACY = "privacy"
    ACCOUNT_DELETION = "account-deletion"


class LegalSection(ApiModel):
    heading: str
    paragraphs: list[str]


class LegalDocument(ApiModel):
    slug: LegalSlug
    title: str
    summary: str
    sections: list[LegalSection]


class LegalTexts(ApiModel):
    movement_name: str
    contact_email: str
    documents: list[LegalDocument]
