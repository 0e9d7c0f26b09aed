"""The typesetting process: reads one JSON request per line and writes one JSON result per line.

It exits when its standard input closes, and the kernel ends it when a formula exceeds its CPU timeout.
"""

import base64
import json
import os
import re
import signal
import sys
from functools import partial
from pathlib import Path

import dukpy

from kasauti.rich_text.fallback_font import FallbackFont, UnsupportedFormulaError
from kasauti.rich_text.flattening import flatten_formula
from kasauti.rich_text.nodes import Node

BUNDLE_PATH = Path(__file__).with_name("typesetter.bundle.js")
NICENESS = 5
DEVANAGARI_WORDS = re.compile(r"[\u0900-\u097f][\u0900-\u097f\u200c\u200d ]*")
# Each dukpy evaluation has an overhead of about 10 ms, so one evaluation serves every request.
REQUEST_LOOP = """
for (let request; (request = call_python('read_request')); ) {
  call_python('write_result', typesetter.typesetFormula(request.tex, request.isDisplay));
}
"""


def read_request() -> Node | None:
    line = sys.stdin.readline()
    if not line:
        return None
    tex, is_display, cpu_timeout_sec = json.loads(line)
    signal.setitimer(signal.ITIMER_PROF, cpu_timeout_sec)
    # Math mode would set each Devanagari character alone, which breaks conjuncts.
    return {"tex": DEVANAGARI_WORDS.sub(r"\\textrm{\g<0>}", tex), "isDisplay": is_display}


def write_result(font: FallbackFont, result: Node) -> None:
    """Write `{text, parts}` or `{error}`."""
    if "error" not in result:
        try:
            result = {"text": result["text"], "parts": flatten_formula(result["elements"], font)}
        except (UnsupportedFormulaError, RecursionError, OverflowError) as error:
            result = {"error": str(error)}
    signal.setitimer(signal.ITIMER_PROF, 0)
    print(json.dumps(result), flush=True)


def main() -> None:
    os.nice(NICENESS)
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    interpreter = dukpy.JSInterpreter()
    interpreter.evaljs(BUNDLE_PATH.read_text(encoding="utf-8") + ";null")
    font = FallbackFont(base64.b64decode(interpreter.evaljs("typesetter.fallbackFontBase64")))
    interpreter.export_function("measure_text", font.measure_text)
    interpreter.export_function("read_request", read_request)
    interpreter.export_function("write_result", partial(write_result, font))
    print("ready", flush=True)
    interpreter.evaljs(REQUEST_LOOP)


if __name__ == "__main__":
    main()
