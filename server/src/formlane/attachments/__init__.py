"""The images that photo and signature fields refer to."""
