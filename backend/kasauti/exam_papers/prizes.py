"""Prize bands, and what they pay for a number of participants."""

import itertools
import math
from collections.abc import Sequence
from decimal import Decimal
from fractions import Fraction
from typing import Annotated

from pydantic import AfterValidator, Field

from kasauti.core.schemas import ApiModel
from kasauti.exam_papers.models import ExamPaper

MAX_BAND_COUNT = 12
MAX_PRIZE_INR = 1_000_000
# Percentiles round half up to two decimals, so a band is reached this far below its minimum.
ROUNDING_MARGIN = Fraction(5, 1000)


def check_two_decimals(percentile: float) -> float:
    if round(percentile, 2) != percentile:
        raise ValueError(f"minPercentile={percentile} has more than two decimals")
    return percentile


class PrizeBand(ApiModel):
    min_percentile: Annotated[float, Field(ge=0, le=100), AfterValidator(check_two_decimals)]
    prize_inr: int = Field(ge=1, le=MAX_PRIZE_INR)


def sort_prize_bands(bands: list[PrizeBand]) -> list[PrizeBand]:
    sorted_bands = sorted(bands, key=lambda band: band.min_percentile, reverse=True)
    for higher, lower in itertools.pairwise(sorted_bands):
        if higher.min_percentile == lower.min_percentile:
            raise ValueError(f"minPercentile={higher.min_percentile} appears in two bands")
        if higher.prize_inr < lower.prize_inr:
            raise ValueError(
                f"minPercentile={higher.min_percentile} pays less than minPercentile={lower.min_percentile}"
            )
    return sorted_bands


# Highest percentile first.
PrizeTable = Annotated[list[PrizeBand], Field(max_length=MAX_BAND_COUNT), AfterValidator(sort_prize_bands)]


class PrizeBandProjection(PrizeBand):
    # With fewer participants, not even the first rank reaches the band.
    min_participant_count: int
    expected_winner_count: int


class PayoutProjection(ApiModel):
    participant_count: int
    fees_inr: int
    payout_inr: int
    bands: list[PrizeBandProjection]


def get_prize_bands(paper: ExamPaper) -> list[PrizeBand]:
    return [PrizeBand.model_validate(band) for band in paper.prize_bands]


def find_prize_inr(bands: Sequence[PrizeBand], percentile: Decimal | float) -> int:
    return next((band.prize_inr for band in bands if band.min_percentile <= float(percentile)), 0)


def calculate_required_share(band: PrizeBand) -> Fraction:
    """Return the share of participants that a winner of `band` must outscore."""
    return max(Fraction(str(band.min_percentile)) - ROUNDING_MARGIN, Fraction(0)) / 100


def project_prize_bands(bands: Sequence[PrizeBand], participant_count: int) -> list[PrizeBandProjection]:
    """Assume no ties. A tie lowers percentiles, so the payout of this projection is the maximum."""
    projections = []
    higher_winner_count = 0
    for band in bands:
        required_share = calculate_required_share(band)
        qualifying_count = participant_count - math.ceil(participant_count * required_share)
        projections.append(
            PrizeBandProjection(
                min_percentile=band.min_percentile,
                prize_inr=band.prize_inr,
                min_participant_count=math.ceil(1 / (1 - required_share)),
                expected_winner_count=qualifying_count - higher_winner_count,
            )
        )
        higher_winner_count = qualifying_count
    return projections


def project_payout(bands: Sequence[PrizeBand], fee_inr: int, participant_count: int) -> PayoutProjection:
    projections = project_prize_bands(bands, participant_count)
    return PayoutProjection(
        participant_count=participant_count,
        fees_inr=fee_inr * participant_count,
        payout_inr=sum(band.prize_inr * band.expected_winner_count for band in projections),
        bands=projections,
    )
