from uuid import UUID

from pydantic import computed_field

from kasauti.core.schemas import ApiModel


class UploadResponse(ApiModel):
    id: UUID
    width: int
    height: int

    @computed_field  # type: ignore[prop-decorator]
    @property
    def url(self) -> str:
        return f"/uploads/{self.id}"
