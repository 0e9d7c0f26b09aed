"""The node tree that clients draw. docs/rich-text.md describes each node type."""

from collections.abc import Iterator
from typing import Any

Node = dict[str, Any]
RichText = list[Node]


def build_text_node(text: str, **marks: object) -> Node:
    return {"type": "text", "text": text, **marks}


def iterate_nodes(nodes: RichText) -> Iterator[Node]:
    """Yield every node in document order."""
    for node in nodes:
        yield node
        yield from iterate_nodes(node.get("children", []))


def extract_plain_text(value: RichText) -> str:
    """Return the text of `value`, one line per block, with each formula as linear Unicode."""

    def extract_node_text(node: Node) -> str:
        if "children" not in node:
            return str(node.get("text", node.get("alt", "")))
        if node["type"] in ("paragraph", "item"):
            marker = f"{node['marker']} " if "marker" in node else ""
            return marker + "".join(map(extract_node_text, node["children"]))
        return ("\n" if node["type"] == "table" else " ").join(map(extract_node_text, node["children"]))

    return "\n".join(map(extract_node_text, value)).strip()
