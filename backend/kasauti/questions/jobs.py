from kasauti.core.jobs import Job
from kasauti.questions.imports.processing import delete_expired_imports, process_next_import_step

JOBS = [
    Job("process_question_imports", 1, process_next_import_step),
    Job("delete_expired_question_imports", 3600, delete_expired_imports),
]
