"""The portrait model: face detection, reframing, matting and a studio backdrop."""
