"""The two-parameter logistic model: P(correct) = logistic(slope x ability + intercept).

Ability is standard normal over a paper's participants. A skipped question counts as not correct.
"""

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float64]

ABILITY_GRID = np.linspace(-4, 4, 33)
MAX_ITERATION_COUNT = 100
TOLERANCE = 1e-3
MAX_STEP = 0.5
MIN_SLOPE = 0.1
# Normal priors on (slope, intercept) keep the fit finite for few participants and for unanimous answers.
PRIOR_MEANS = np.array([1.0, 0.0])
PRIOR_PRECISIONS = 1 / np.array([0.5, 2.0]) ** 2


def calculate_logistic(logits: FloatArray | float) -> FloatArray:
    return np.asarray(0.5 + 0.5 * np.tanh(logits / 2))


def calculate_grid_posterior(
    outcomes: FloatArray, logits: FloatArray, log_prior: FloatArray, weights: FloatArray | float = 1
) -> FloatArray:
    """`logits` is grid points x questions, and the last axis of `outcomes` and `weights` is questions."""
    log_posterior = (
        outcomes @ (weights * logits).T - (weights * np.logaddexp(0, logits)).sum(axis=1) + log_prior
    )
    densities = np.exp(log_posterior - log_posterior.max(axis=-1, keepdims=True))
    return np.asarray(densities / densities.sum(axis=-1, keepdims=True))


def calculate_ability_posterior(
    outcomes: FloatArray, slopes: FloatArray, intercepts: FloatArray
) -> FloatArray:
    logits = np.outer(ABILITY_GRID, slopes) + intercepts
    return calculate_grid_posterior(outcomes, logits, -(ABILITY_GRID**2) / 2)


def estimate_ability(outcomes: FloatArray, slopes: FloatArray, intercepts: FloatArray) -> float:
    """Return the posterior mean, which is finite for blank and perfect attempts too."""
    return float(calculate_ability_posterior(outcomes, slopes, intercepts) @ ABILITY_GRID)


def fit_item_parameters(outcomes: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return slopes and intercepts for a participants x questions matrix of 0 and 1.

    This is Bock-Aitkin expectation maximisation, with one Newton step per question in each iteration.
    """
    design = np.column_stack([ABILITY_GRID, np.ones_like(ABILITY_GRID)])
    parameters = np.tile(PRIOR_MEANS, (outcomes.shape[1], 1))
    for _ in range(MAX_ITERATION_COUNT):
        posterior = calculate_ability_posterior(outcomes, parameters[:, 0], parameters[:, 1])
        participant_counts = posterior.sum(axis=0)
        probabilities = calculate_logistic(parameters @ design.T)
        residuals = outcomes.T @ posterior - participant_counts * probabilities
        gradients = residuals @ design - PRIOR_PRECISIONS * (parameters - PRIOR_MEANS)
        variances = participant_counts * probabilities * (1 - probabilities)
        hessians = np.einsum("qg,gi,gj->qij", variances, design, design) + np.diag(PRIOR_PRECISIONS)
        steps = np.linalg.solve(hessians, gradients[..., np.newaxis])[..., 0]

        previous_parameters = parameters
        parameters = np.maximum(parameters + steps.clip(-MAX_STEP, MAX_STEP), [MIN_SLOPE, -np.inf])
        if np.abs(parameters - previous_parameters).max() < TOLERANCE:
            break
    return parameters[:, 0], parameters[:, 1]
