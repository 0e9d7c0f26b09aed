"""The typesetting process: reads one JSON request per line and writes one JSON result per line.

It exits when its standard input closes, and the kernel ends it when a formula exceeds its CPU timeout.
"""

import base64
import json
import os
import re
import signal
import sys
from pathlib import Path

import dukpy

from kasauti.rich_text.fallback_font import FallbackFont, UnsupportedFormulaError
from kasauti.rich_text.flattening import flatten_formula
from kasauti.rich_text.nodes import Node

BUNDLE_PATH = Path(__file__).with_name("typesetter.bundle.js")
NICENESS = 5
DEVANAGARI_WORDS = re.compile(r"[\u0900-\u097f][\u0900-\u097f\u200c\u200d ]*")


class Typesetter:
    def __init__(self) -> None:
        self.interpreter = dukpy.JSInterpreter()
        self.interpreter.evaljs(BUNDLE_PATH.read_text(encoding="utf-8") + ";null")
        self.font = FallbackFont(base64.b64decode(self.interpreter.evaljs("typesetter.fallbackFontBase64")))
        self.interpreter.export_function("measure_text", self.font.measure_text)

    def typeset_formula(self, tex: str, is_display: bool) -> Node:
        """Return `{text, parts}` or `{error}`."""
        # Math mode would set each Devanagari character alone, which breaks conjuncts.
        tex = DEVANAGARI_WORDS.sub(r"\\textrm{\g<0>}", tex)
        try:
            result: Node = json.loads(
                self.interpreter.evaljs(
                    "JSON.stringify(typesetter.typesetFormula(dukpy.tex, dukpy.is_display))",
                    tex=tex,
                    is_display=is_display,
                )
            )
            if "error" in result:
                return result
            return {"text": result["text"], "parts": flatten_formula(result["elements"], self.font)}
        except (UnsupportedFormulaError, dukpy.JSRuntimeError, RecursionError, OverflowError) as error:
            return {"error": str(error)}


def main() -> None:
    os.nice(NICENESS)
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    typesetter = Typesetter()
    print("ready", flush=True)
    for line in sys.stdin:
        tex, is_display, cpu_timeout_sec = json.loads(line)
        signal.setitimer(signal.ITIMER_PROF, cpu_timeout_sec)
        result = typesetter.typeset_formula(tex, is_display)
        signal.setitimer(signal.ITIMER_PROF, 0)
        print(json.dumps(result), flush=True)


if __name__ == "__main__":
    main()
