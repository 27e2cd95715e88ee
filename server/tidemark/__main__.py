from tidemark.cli import cli

cli(prog_name="python -m tidemark")
