"""Orders buildings into a short walk: nearest neighbour first, then 2-opt and Or-opt moves."""

import numpy as np

from stoopside.geometry import Floats, Integers, measure_distances, project_positions

# A longer walk is improved one window at a time, because a move costs the square of its length.
WINDOW_SIZE = 200
MAX_MOVED_STOP_COUNT = 8
MIN_GAIN_METERS = 0.01


def compute_walk_order(positions: Floats) -> list[int]:
    """`positions[0]` is the meeting point. Return indexes into the positions after it."""
    points = project_positions(positions)
    walk = _visit_nearest_points(points)
    for start in range(0, len(walk) - 2, WINDOW_SIZE - 1):
        window = walk[start : start + WINDOW_SIZE]
        is_last = start + WINDOW_SIZE >= len(walk)
        window[:] = window[_shorten_path(points[window], has_free_end=is_last)]
    return [index - 1 for index in walk[1:].tolist()]


def _visit_nearest_points(points: Floats) -> Integers:
    walk = np.arange(len(points))
    x, y = points.T.copy()
    for step in range(1, len(points)):
        square_distances = (x[step:] - x[step - 1]) ** 2 + (y[step:] - y[step - 1]) ** 2
        nearest = step + square_distances.argmin()
        for values in (walk, x, y):
            values[step], values[nearest] = values[nearest], values[step]
    return walk


def _shorten_path(points: Floats, *, has_free_end: bool) -> Integers:
    """Reorder the points between the first and the last until no move shortens the path."""
    distances = measure_distances(points[:, None], points)
    if has_free_end:
        # A final stop at no distance from any other lets the walk end anywhere.
        distances = np.pad(distances, (0, 1))
    path = np.arange(len(distances))
    while True:
        path_distances = distances[path][:, path]
        if not (_reverse_segment(path, path_distances) or _move_segment(path, path_distances)):
            return path[: len(points)]


def _reverse_segment(path: Integers, distances: Floats) -> bool:
    """Apply the best 2-opt move, if one shortens `path`. `distances` is in path order."""
    legs = distances.diagonal(1)
    gains = np.triu(legs[:, None] + legs - distances[:-1, :-1] - distances[1:, 1:], 2)
    first_leg, last_leg = divmod(int(gains.argmax()), len(legs))
    if gains[first_leg, last_leg] < MIN_GAIN_METERS:
        return False
    path[first_leg + 1 : last_leg + 1] = path[last_leg:first_leg:-1]
    return True


def _move_segment(path: Integers, distances: Floats) -> bool:
    """Move a few consecutive stops into another leg, either way round, if that shortens `path`."""
    legs = distances.diagonal(1)
    leg_indexes = np.arange(len(legs))
    for stop_count in range(1, min(MAX_MOVED_STOP_COUNT + 1, len(legs))):
        starts = np.arange(1, len(path) - stop_count)
        ends = starts + stop_count - 1
        removal_gains = legs[starts - 1] + legs[ends] - distances[starts - 1, ends + 1]
        forward_costs = distances[starts, :-1] + distances[ends, 1:]
        backward_costs = distances[ends, :-1] + distances[starts, 1:]
        gains = removal_gains[:, None] + legs - np.minimum(forward_costs, backward_costs)
        gains[(leg_indexes >= starts[:, None] - 1) & (leg_indexes <= ends[:, None])] = 0
        row, leg = divmod(int(gains.argmax()), len(legs))
        if gains[row, leg] >= MIN_GAIN_METERS:
            segment = slice(starts[row], ends[row] + 1)
            step = 1 if forward_costs[row, leg] <= backward_costs[row, leg] else -1
            index = leg + 1 if leg < starts[row] else leg + 1 - stop_count
            path[:] = np.insert(np.delete(path, segment), index, path[segment][::step])
            return True
    return False
