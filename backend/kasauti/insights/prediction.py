"""Predicts a score range and a percentile band. docs/insights.md gives the method and its evaluation."""

import math
from collections.abc import Sequence
from statistics import NormalDist, fmean

from kasauti.insights.evidence import PaperFormat, PastResult, PredictionEvidence, ProvisionalResult
from kasauti.insights.item_response import calculate_logistic
from kasauti.insights.schemas import PredictedRanges

STANDARD_NORMAL = NormalDist()
COVERAGE = 0.8
CENTRAL_TAIL = (1 - COVERAGE) / 2
TAIL_CANDIDATES = [step / 100 for step in range(1, 20)]

# benchmarks/insight_evaluation.py fits QUESTION_NOISE_VARIANCE, ACCURACY_SLOPE and TYPICAL_EASINESS.
# Every other constant is an assumption.

# A normal score is the standard normal quantile of a rank. These variances are relative to that of ability.
# Divided by the question count, it is one test's noise.
QUESTION_NOISE_VARIANCE = 9.5
# Guessing makes low scores noisier than high ones. This is the decay per unit of normal score.
NOISE_DECAY = 0.25
# The change in ability from one test to the next.
DRIFT_VARIANCE = 0.03

# Accuracy is the share of answered questions that are correct. These are on the logit scale.
ACCURACY_SLOPE = 0.75
TYPICAL_EASINESS = -0.06
PAPER_EASINESS_DEVIATION = 0.6
# The weight of TYPICAL_EASINESS against the student's past papers, as a number of papers.
TYPICAL_EASINESS_WEIGHT = 3
RATED_DIFFICULTY_SLOPE = 0.5

TYPICAL_ANSWERED_SHARE = 0.8
# The standard deviation of the participants' scores, as a share of the maximum score.
SCORE_SHARE_DEVIATION = 0.2
# Answering fewer questions than usual narrows the upper side of the band, at most to this share.
MIN_UPSIDE_SHARE = 0.4
# Half the usual distance between two scores, as a share of the marks of a correct answer.
TIE_MARKS_SHARE = 0.25
GUESS_ACCURACY = 0.25
# At the low end of a range, this share of the marked and rushed answers counts as guessed.
DOUBTFUL_GUESS_SHARE = 0.5
KEY_CORRECTION_SHARE = 0.02
# Keeps a provisional percentile from appearing as one final number.
MIN_PERCENTILE_MARGIN = 1


def calculate_normal_score(result: PastResult) -> float:
    """Use the middle of a tie, which also keeps the first and the last rank finite."""
    not_higher_share = 1 - (result.rank - 1) / result.participant_count
    # The stored percentile is rounded, and reaches 100 among 20,000 participants.
    lower_share = min(result.percentile / 100, not_higher_share - 1 / result.participant_count)
    return STANDARD_NORMAL.inv_cdf((lower_share + not_higher_share) / 2)


def calculate_noise_variance(question_count: int, normal_score: float = 0) -> float:
    return QUESTION_NOISE_VARIANCE / question_count * math.exp(-NOISE_DECAY * normal_score)


def calculate_score_scale(question_count: int) -> float:
    """Return the standard deviation of ability plus noise, which a normal score rescales to 1."""
    return math.sqrt(1 + calculate_noise_variance(question_count))


def predict_normal_score(evidence: PredictionEvidence) -> NormalDist:
    """Track ability over the past results with a Kalman filter, and add the noise of the current paper."""
    mean, variance = 0.0, 1.0
    for result in reversed(evidence.past_results):
        normal_score = calculate_normal_score(result)
        rank_sampling_variance = math.pi / 2 / result.participant_count
        noise_variance = (
            calculate_noise_variance(result.question_count, normal_score) + rank_sampling_variance
        )
        gain = variance / (variance + noise_variance)
        mean += gain * (normal_score * calculate_score_scale(result.question_count) - mean)
        variance = min(1, (1 - gain) * variance + DRIFT_VARIANCE)
    question_count = evidence.paper.question_count
    deviation = math.sqrt(variance + calculate_noise_variance(question_count, mean))
    return NormalDist(mean, deviation) / calculate_score_scale(question_count)


def predict_easiness(evidence: PredictionEvidence) -> float:
    """Return the accuracy logit expected of the median participant on the current paper."""
    past_values = [
        math.log((result.correct_count + 0.5) / (result.wrong_count + 0.5))
        - ACCURACY_SLOPE * calculate_normal_score(result)
        + RATED_DIFFICULTY_SLOPE * result.rated_difficulty
        for result in evidence.past_results
    ]
    mean_easiness = fmean([TYPICAL_EASINESS] * TYPICAL_EASINESS_WEIGHT + past_values)
    return mean_easiness - RATED_DIFFICULTY_SLOPE * evidence.rated_difficulty


def calculate_marks_per_answer(paper: PaperFormat, accuracy: float) -> float:
    return accuracy * paper.correct_marks + (1 - accuracy) * paper.wrong_marks


def calculate_doubtful_loss(evidence: PredictionEvidence, accuracy: float) -> float:
    swing = evidence.paper.correct_marks - evidence.paper.wrong_marks
    return DOUBTFUL_GUESS_SHARE * evidence.doubtful_count * max(0, accuracy - GUESS_ACCURACY) * swing


def calculate_usual_answered_count(evidence: PredictionEvidence) -> float:
    """Without history, answering more than is typical does not raise the prediction."""
    results, question_count = evidence.past_results, evidence.paper.question_count
    if not results:
        return max(TYPICAL_ANSWERED_SHARE * question_count, evidence.answered_count)
    shares = [(result.correct_count + result.wrong_count) / result.question_count for result in results]
    return fmean(shares) * question_count


def find_percentile_band(normal_score: NormalDist, tails: Sequence[float]) -> tuple[float, float]:
    """Return the normal scores that bound the narrowest band, among those with a lower tail in `tails`."""
    bands = [(normal_score.inv_cdf(tail), normal_score.inv_cdf(tail + COVERAGE)) for tail in tails]
    return min(bands, key=lambda band: STANDARD_NORMAL.cdf(band[1]) - STANDARD_NORMAL.cdf(band[0]))


def predict_percentile_band(
    evidence: PredictionEvidence, normal_score: NormalDist, accuracy: float
) -> tuple[int, int]:
    paper = evidence.paper
    score_deviation = SCORE_SHARE_DEVIATION * paper.question_count * paper.correct_marks
    usual_count = calculate_usual_answered_count(evidence)
    extra_marks = (evidence.answered_count - usual_count) * calculate_marks_per_answer(paper, accuracy)
    # Without history every band is about equally wide, so the central one is used.
    tails = TAIL_CANDIDATES if evidence.past_results else [CENTRAL_TAIL]
    # A percentile counts strictly lower scores, so it lies about half a tie below the middle rank.
    normal_score += (extra_marks - TIE_MARKS_SHARE * paper.correct_marks) / score_deviation
    low, high = find_percentile_band(normal_score, tails)
    upside_share = min(1, max(MIN_UPSIDE_SHARE, evidence.answered_count / usual_count))
    high = normal_score.mean + upside_share * (high - normal_score.mean)
    low -= calculate_doubtful_loss(evidence, accuracy) / score_deviation
    return round(100 * STANDARD_NORMAL.cdf(low)), round(100 * STANDARD_NORMAL.cdf(high))


def predict_score_range(evidence: PredictionEvidence, accuracy_logit: NormalDist) -> tuple[float, float]:
    paper, answered_count = evidence.paper, evidence.answered_count
    low_accuracy, high_accuracy = (
        float(calculate_logistic(accuracy_logit.inv_cdf(tail))) for tail in (CENTRAL_TAIL, 1 - CENTRAL_TAIL)
    )
    low = answered_count * calculate_marks_per_answer(paper, low_accuracy)
    high = answered_count * calculate_marks_per_answer(paper, high_accuracy)
    return (
        max(
            math.floor(low - calculate_doubtful_loss(evidence, low_accuracy)),
            answered_count * paper.wrong_marks,
        ),
        min(math.ceil(high), answered_count * paper.correct_marks),
    )


def predict_from_history(evidence: PredictionEvidence) -> PredictedRanges:
    normal_score = predict_normal_score(evidence)
    easiness = NormalDist(predict_easiness(evidence), PAPER_EASINESS_DEVIATION)
    accuracy_logit = normal_score * ACCURACY_SLOPE + easiness
    accuracy = float(calculate_logistic(accuracy_logit.mean))
    # `normal_score` holds the noise of a whole paper, and fewer answers are noisier. 4 is 1 / (p x (1 - p)).
    extra_variance = 4 / max(1, evidence.answered_count) - 4 / evidence.paper.question_count
    score_low, score_high = predict_score_range(
        evidence, accuracy_logit + NormalDist(0, math.sqrt(extra_variance))
    )
    percentile_low, percentile_high = predict_percentile_band(evidence, normal_score, accuracy)
    return PredictedRanges(
        predicted_score_low=round(score_low, 2),
        predicted_score_high=round(score_high, 2),
        percentile_low=percentile_low if score_high > 0 else 0,
        percentile_high=percentile_high,
    )


def count_allowed_corrections(paper: PaperFormat) -> int:
    return max(1, round(KEY_CORRECTION_SHARE * paper.question_count))


def predict_from_provisional_result(paper: PaperFormat, result: ProvisionalResult) -> PredictedRanges:
    ranked_score, correction_count = result.ranked_score, count_allowed_corrections(paper)
    score, swing = ranked_score.score_numerator, paper.correct_numerator - paper.wrong_numerator
    low = score - swing * min(correction_count, result.correct_count)
    high = min(score + swing * correction_count, paper.question_count * paper.correct_numerator)
    percentile = ranked_score.calculate_percentile(score)
    # One correction can move this score and the others in opposite directions, which is 2 x swing.
    margin = swing * max(2, correction_count)
    percentile_low = min(
        ranked_score.calculate_percentile(score - margin), percentile - MIN_PERCENTILE_MARGIN
    )
    percentile_high = max(
        ranked_score.calculate_percentile(score + margin), percentile + MIN_PERCENTILE_MARGIN
    )
    return PredictedRanges(
        predicted_score_low=round(low / paper.marks_denominator, 2),
        predicted_score_high=round(high / paper.marks_denominator, 2),
        percentile_low=max(0, math.floor(percentile_low)),
        percentile_high=min(100, math.ceil(percentile_high)),
    )
