import numpy as np
import pytest

from portrait.box import Box
from portrait.subject import find_head_top, select_face, select_person
from studio.enhance import EnhanceError

SUBJECT = Box(0, 0, 300, 300)


def test_distant_bystander_is_ignored():
    assert select_face([Box(500, 0, 110, 110), SUBJECT]) == SUBJECT


def test_nearby_second_face_is_rejected():
    with pytest.raises(EnhanceError, match="many_faces"):
        select_face([Box(500, 0, 130, 130), SUBJECT])


def test_region_that_is_not_connected_to_the_face_is_excluded():
    probability = np.array([[0.9, 0.9, 0.1, 0.9]])

    assert select_person(probability, Box(0, 0, 1, 1)).tolist() == [[True, True, False, False]]


def test_face_without_a_segmented_person_is_rejected():
    with pytest.raises(EnhanceError, match="no_face"):
        find_head_top(np.zeros((400, 300), bool), SUBJECT)
