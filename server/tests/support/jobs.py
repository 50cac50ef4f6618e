from kombu.utils import json

from cartera.jobs.registry import load_jobs


class RecordingJobQueue:
    """Holds triggered jobs until the test runs them, or clears them to simulate a lost task."""

    def __init__(self):
        self.jobs = []

    def enqueue(self, name, arguments):
        # Celery's serializer, so that an argument which it cannot carry fails here too.
        self.jobs.append((name, json.loads(json.dumps(arguments))))

    async def run_jobs(self, context):
        """Run the held jobs in order, and the jobs that they trigger."""
        while self.jobs:
            name, arguments = self.jobs.pop(0)
            await load_jobs()[name].function(context, **arguments)
